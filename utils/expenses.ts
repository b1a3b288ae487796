import Big from "big.js";

import { EXPENSE_CATEGORIES, TRAVEL_MODE_ICONS } from "@/constants/expenses";
import { TRAVEL_MODE_LABELS, type TravelMode } from "@/constants/travel-modes";
import type { Expense, Member } from "@/types/entities";

import { roundMoney, sumMoney } from "./money";

/** A trail cuts corners and starts at check-in, so an honest claim is somewhat longer. */
const DISTANCE_TOLERANCE_FACTOR = 1.2;
const DISTANCE_TOLERANCE_KM = 2;

type ExpenseIcon =
  (typeof TRAVEL_MODE_ICONS)[TravelMode] | (typeof EXPENSE_CATEGORIES)[Expense["category"]]["icon"];

export interface MonthTotals {
  /** Submitted and approved. */
  claimed: string;
  approved: string;
  submitted: string;
  rejected: string;
}

/** "Food", or "Travel · Car". */
export function getExpenseTitle({ category, mode }: Pick<Expense, "category" | "mode">): string {
  const { label } = EXPENSE_CATEGORIES[category];
  return mode ? `${label} · ${TRAVEL_MODE_LABELS[mode]}` : label;
}

export function getExpenseIcon({ category, mode }: Expense): ExpenseIcon {
  return mode ? TRAVEL_MODE_ICONS[mode] : EXPENSE_CATEGORIES[category].icon;
}

export function isDecided({ status }: Expense): boolean {
  return status === "approved" || status === "rejected";
}

/** `members` are those in the scope of `member`, which for an admin is the whole company. */
export function canDecideExpense(
  expense: Expense,
  member: Member,
  members: readonly Member[],
): boolean {
  if (expense.status !== "submitted" || member.role === "rep") return false;
  if (expense.memberId !== member.id) return true;
  const isOtherAdmin = ({ id, role, active }: Member): boolean =>
    role === "admin" && active && id !== member.id;
  return member.role === "admin" && !members.some(isOtherAdmin);
}

export function sumAmounts(expenses: readonly Expense[]): string {
  return sumMoney(expenses.map(({ amount }) => amount));
}

/** Sums the expenses that are dated in the month of `date`. Drafts are in no total. */
export function calculateMonthTotals(expenses: readonly Expense[], date: string): MonthTotals {
  const monthExpenses = expenses.filter((expense) => expense.date.startsWith(date.slice(0, 7)));
  const sumStatus = (status: Expense["status"]): string =>
    sumAmounts(monthExpenses.filter((expense) => expense.status === status));
  const approved = sumStatus("approved");
  const submitted = sumStatus("submitted");
  const claimed = sumMoney([approved, submitted]);
  return { claimed, approved, submitted, rejected: sumStatus("rejected") };
}

export function calculateMileageAmount(distanceKm: string, ratePerKm: string): string {
  return roundMoney(new Big(distanceKm).times(ratePerKm));
}

export function isDistancePlausible(claimedKm: number, trackedKm: number): boolean {
  return claimedKm <= trackedKm * DISTANCE_TOLERANCE_FACTOR + DISTANCE_TOLERANCE_KM;
}
