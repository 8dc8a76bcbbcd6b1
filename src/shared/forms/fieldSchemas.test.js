import { buildIntegerSchema, buildOptionalIntegerSchema } from "./fieldSchemas";

const MESSAGE = "Enter a whole number";

test.each(["1500", " 1,500 ", "1 500", "1.500"])("reads %j as 1500", (text) => {
  expect(buildIntegerSchema(MESSAGE).parse(text)).toBe(1500);
});

test.each(["", "1.5", "-3", "1e3", "9999999999"])("refuses %j as a whole number", (text) => {
  expect(buildIntegerSchema(MESSAGE).safeParse(text).success).toBe(false);
});

test("reads an empty optional number as its empty value", () => {
  expect(buildOptionalIntegerSchema(MESSAGE, 0).parse(" ")).toBe(0);
});
