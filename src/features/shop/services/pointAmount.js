import { z } from "zod";

/** A whole number of points, typed with or without thousands separators. */
export const pointAmountSchema = z
  .string()
  .trim()
  .regex(/^(\d+|\d{1,3}([\s,.]\d{3})+)$/, "Enter a whole number of points")
  .transform((text) => Number(text.replace(/\D/g, "")));
