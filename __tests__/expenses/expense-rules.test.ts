import { buildExpense } from "@/__tests__/support/expense-records";
import { buildMember } from "@/__tests__/support/records";
import { createExpenseFormSchema, getBlankFormValues } from "@/utils/expense-form";
import { calculateMileageAmount, canDecideExpense, isDistancePlausible } from "@/utils/expenses";

const TODAY = "2027-03-01";
const VALID_VALUES = { ...getBlankFormValues(TODAY, "car"), amount: "10" };

function parseForm(values, acceptedDate = undefined) {
  return createExpenseFormSchema(TODAY, acceptedDate).safeParse({ ...VALID_VALUES, ...values });
}

test.each([
  [{ amount: "0" }, "Enter 0.01 or more."],
  [{ amount: "1000000.01" }, "Enter 1,000,000 or less."],
  [{ date: "2027-03-02" }, "An expense can't be dated in the future."],
  [{ date: "2026-12-30" }, "An expense can be at most 60 days old."],
  [{ mode: null }, "Choose how you travelled."],
  [{ distanceKm: "far" }, "Enter a number."],
])("%j is refused with its cause", (values, expectedMessage) => {
  expect(parseForm(values).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

test("a date 60 days old is accepted", () => {
  expect(parseForm({ date: "2026-12-31" }).success).toBe(true);
});

test("a date that the server has accepted stays valid", () => {
  expect(parseForm({ date: "2026-11-01" }, "2026-11-01").success).toBe(true);
});

test("an amount may have a decimal comma", () => {
  expect(parseForm({ amount: "12,5" }).data?.amount).toBe("12.50");
});

test("another category drops the hidden travel fields", () => {
  const { data } = parseForm({ category: "food", distanceKm: "far" });
  expect(data).toMatchObject({ mode: null, distanceKm: null });
});

test("120 km at 0.415 is 49.80", () => {
  expect(calculateMileageAmount("120", "0.4150")).toBe("49.80");
});

test.each([
  [39, 38.2, true],
  [90, 41.6, false],
])("%d km claimed against %d km tracked is plausible: %s", (claimedKm, trackedKm, expected) => {
  expect(isDistancePlausible(claimedKm, trackedKm)).toBe(expected);
});

test.each([
  ["manager", [], false],
  ["admin", [], true],
  ["admin", [{ role: "admin", active: false }], true],
  ["admin", [{ role: "admin" }], false],
])("a %s with colleagues %j decides their own expense: %s", (role, colleagues, expected) => {
  const member = buildMember({ role });
  const members = [member, ...colleagues.map((fields) => buildMember(fields))];
  expect(canDecideExpense(buildExpense(member), member, members)).toBe(expected);
});
