import { roundMoney, sumMoney } from "@/utils/money";

test.each([
  ["1.005", "1.01"],
  ["1.004", "1.00"],
  ["-1.005", "-1.01"],
  ["7", "7.00"],
])("rounds %s half up to %s", (amount, expected) => {
  expect(roundMoney(amount)).toBe(expected);
});

test("keeps the cents of a sum beyond float precision", () => {
  expect(sumMoney(["9999999999999999.98", "0.01"])).toBe("9999999999999999.99");
});

test("rounds a sum once, not each amount", () => {
  expect(sumMoney(["0.004", "0.004"])).toBe("0.01");
});

test("the sum of no amounts is zero", () => {
  expect(sumMoney([])).toBe("0.00");
});
