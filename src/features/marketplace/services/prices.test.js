import { formatPrice, formatPriceInput, parsePrice } from "./prices";

test.each([
  ["49,90", ",", "49.90"],
  ["49,9", ".", "49.90"],
  ["49.90", ",", "49.90"],
  [" 1 200 ", ",", "1200.00"],
  ["1.200", ",", "1200.00"],
  ["1,200", ".", "1200.00"],
  ["1,200.50", ",", "1200.50"],
  ["50,-", ",", "50.00"],
  [",5", ",", "0.50"],
  ["0", ".", "0.00"],
])("%p with the decimal separator %p is %p", (text, decimalSeparator, expectedPrice) => {
  expect(parsePrice(text, decimalSeparator)).toBe(expectedPrice);
});

test.each(["", ",", "-5", "1,200", "0.500", "49 90", "1,200,50", "1e3", "$40", "40 or so"])(
  "%p is not a price where the comma is decimal",
  (text) => {
    expect(parsePrice(text, ",")).toBeUndefined();
  },
);

test.each(["en-GB", "de-DE", "de-CH", "fr-FR", "pl-PL", "en-IN", "ar-EG", "fa-IR"])(
  "a price as %s writes it is read exactly",
  (locale) => {
    const format = new Intl.NumberFormat(locale);
    const decimalSeparator = format.formatToParts(0.5)[1].value;

    for (const price of ["0.07", "12.30", "1200.00", "123456789.99"]) {
      expect(parsePrice(format.format(price), decimalSeparator)).toBe(price);
      expect(parsePrice(formatPriceInput(price, decimalSeparator), decimalSeparator)).toBe(price);
    }
  },
);

test.each([
  ["49.90", "€49.90"],
  ["1200.00", "€1,200"],
  ["0.00", "Free"],
])("%p is shown as %p", (price, expectedText) => {
  expect(formatPrice({ price, currency: "EUR" })).toBe(expectedText);
});
