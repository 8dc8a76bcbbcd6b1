import { z } from "zod";
import { buildYearOptions } from "@shared/options";

export const MEMORY_YEAR_OPTIONS = buildYearOptions([2002, 2003, 2004, 2005]);
export const YEAR_FILTER_OPTIONS = [{ value: undefined, label: "All" }, ...MEMORY_YEAR_OPTIONS];

export const typedYearSchema = z
  .string()
  .trim()
  .regex(/^\d{4}$/, "Enter a year, such as 2003")
  .transform(Number);
