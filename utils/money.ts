import Big from "big.js";

/** Rounds half up to two decimal places, and returns a decimal string. */
export function roundMoney(amount: Big | string): string {
  return new Big(amount).round(2, Big.roundHalfUp).toFixed(2);
}

/** Adds exactly, and rounds the total once. */
export function sumMoney(amounts: readonly (Big | string)[]): string {
  return roundMoney(amounts.reduce<Big>((total, amount) => total.plus(amount), new Big(0)));
}
