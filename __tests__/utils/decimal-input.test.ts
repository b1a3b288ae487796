import { createDecimalSchema, parseDecimalInput } from "@/utils/decimal-input";

test.each([
  ["12,5", "12.5"],
  [" 12.50 ", "12.5"],
  [",5", "0.5"],
  ["7.", "7"],
  ["007", "7"],
  ["١٢٫٥", "12.5"],
  ["۱۹", "19"],
  ["१०.५", "10.5"],
])("parseDecimalInput reads %j as %s", (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

test.each(["", "abc", "1,234.50", "1e3", "."])("parseDecimalInput refuses %j", (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

describe("createDecimalSchema", () => {
  const schema = createDecimalSchema({ min: 0.01, max: 100 });

  test("outputs a decimal string with a point", () => {
    expect(schema.parse("99,9")).toBe("99.9");
  });

  test.each([
    ["", "Enter a number."],
    ["0", "Enter 0.01 or more."],
    ["100.01", "Enter 100 or less."],
    ["1.005", "Use at most 2 decimal places."],
  ])("refuses %j with a message that names the limit", (text, expectedMessage) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});
