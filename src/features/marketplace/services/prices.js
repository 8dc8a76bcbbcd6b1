import { getLocales } from "expo-localization";

const COMMON_CURRENCIES = ["EUR", "USD", "GBP", "CZK", "PLN", "SEK", "UAH"];
/** The whole part, then a separator with up to two decimals or with the dash of "50,-". */
const PRICE_PATTERN = /^(.*?)(?:([.,])(?:(\d{0,2})|-))?$/;
/** Groups of two occur before the last one in Indian locales. */
const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}([ .,'’])(?:\d{2,3}\1)*\d{3}$/;

const deviceLocale = getLocales()[0];

export const DEFAULT_CURRENCY = deviceLocale.currencyCode ?? COMMON_CURRENCIES[0];

export function listCurrencies(selectedCurrency) {
  return [...new Set([selectedCurrency, DEFAULT_CURRENCY, ...COMMON_CURRENCIES])];
}

/** Maps every kind of space, and the digits and separators of Arabic and Persian keypads, to ASCII. */
function normalizeCharacters(text) {
  return text
    .trim()
    .replace(/[\s\u066c]/g, " ")
    .replace(/\u066b/g, ".")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16);
}

/**
 * Converts a typed price to the API's decimal string, or returns undefined. A point or comma before one
 * or two digits is decimal in every locale. Before three digits it groups, unless it is decimalSeparator.
 */
export function parsePrice(text, decimalSeparator = deviceLocale.decimalSeparator) {
  const [, wholePart, typedSeparator = normalizeCharacters(decimalSeparator), decimals = ""] =
    PRICE_PATTERN.exec(normalizeCharacters(text));
  const groupSeparator = GROUPED_DIGITS_PATTERN.exec(wholePart)?.[1];
  const isGrouped = groupSeparator !== undefined && groupSeparator !== typedSeparator;
  const digits = isGrouped ? wholePart.replaceAll(groupSeparator, "") : wholePart;
  return /^\d+$/.test(digits + decimals)
    ? `${digits || "0"}.${decimals.padEnd(2, "0")}`
    : undefined;
}

/** Returns the API's price as the text of an input. */
export function formatPriceInput(price, decimalSeparator = deviceLocale.decimalSeparator) {
  return price.replace(/\.00$/, "").replace(".", decimalSeparator);
}

/** Returns such as "€49.90", "€1,200" or "Free". */
export function formatPrice({ price, currency }) {
  const amount = Number(price);
  if (amount === 0) {
    return "Free";
  }
  return amount.toLocaleString(deviceLocale.languageTag, {
    style: "currency",
    currency,
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
    maximumFractionDigits: 2,
  });
}
