import { assignColumn, getColumnLetters } from "@/utils/import-mapping";

test.each([
  [0, "A"],
  [25, "Z"],
  [26, "AA"],
  [99, "CV"],
])("the column at index %i is called %s", (index, expected) => {
  expect(getColumnLetters(index)).toBe(expected);
});

test("assigning no column removes the attribute", () => {
  expect(assignColumn({ name: 0, code: 1 }, "code", null)).toEqual({ name: 0 });
});
