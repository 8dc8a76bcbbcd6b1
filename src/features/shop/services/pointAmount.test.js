import { pointAmountSchema } from "./pointAmount";

test.each(["1500", " 1,500 ", "1 500", "1.500"])("reads %j as 1500", (text) => {
  expect(pointAmountSchema.parse(text)).toBe(1500);
});

test.each(["", "1.5", "-3", "1e3"])("refuses %j", (text) => {
  expect(pointAmountSchema.safeParse(text).success).toBe(false);
});
