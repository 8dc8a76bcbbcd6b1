import { formatISO } from "date-fns/formatISO";
import { z } from "zod";

// At most nine digits, so that the value fits the API's int32.
const INTEGER_PATTERN = /^(\d{1,9}|\d{1,3}([\s,.]\d{3}){1,2})$/;

const parseInteger = (text) => Number(text.replace(/\D/g, ""));

/** Returns the schema of a whole number, typed with or without thousands separators. */
export function buildIntegerSchema(message) {
  return z.string().trim().regex(INTEGER_PATTERN, message).transform(parseInteger);
}

/** buildIntegerSchema for a field that may stay empty, in which case its output is emptyValue. */
export function buildOptionalIntegerSchema(message, emptyValue) {
  return z
    .string()
    .trim()
    .refine((text) => text === "" || INTEGER_PATTERN.test(text), message)
    .transform((text) => (text === "" ? emptyValue : parseInteger(text)));
}

/** The schema of a FormDateTimeField with mode "date". Its output is such as "2027-01-09". */
export const daySchema = z
  .date("Choose a day")
  .transform((date) => formatISO(date, { representation: "date" }));

/** The schema of a FormImageField with one image. Its output is the upload's ID. */
export const imageIdSchema = z.array(z.any()).transform(([image]) => image?.id);

/** The schema of a field whose value is an object with an `id`, or null. Its output is that ID. */
export const optionalIdSchema = z.any().transform((value) => value?.id);

export function buildIdSchema(message) {
  return optionalIdSchema.pipe(z.string(message));
}
