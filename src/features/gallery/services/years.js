import { z } from "zod";

export const MEMORY_YEAR_OPTIONS = [2002, 2003, 2004, 2005].map((year) => ({
  value: year,
  label: String(year),
}));
export const YEAR_FILTER_OPTIONS = [{ value: undefined, label: "All" }, ...MEMORY_YEAR_OPTIONS];

export const typedYearSchema = z
  .string()
  .trim()
  .regex(/^\d{4}$/, "Enter a year, such as 2003")
  .transform(Number);
