import type { Formatters } from "./formatters";

const STEP_MULTIPLES = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];
const COMPACT_UNITS = [
  { size: 1e9, suffix: "B" },
  { size: 1e6, suffix: "M" },
  { size: 1e3, suffix: "k" },
];

/** Returns a round top for an axis of two equal, whole steps that holds `maxValue`. */
export function getAxisMax(maxValue: number): number {
  const minStep = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = STEP_MULTIPLES.map((multiple) => multiple * magnitude);
  return 2 * Math.min(...steps.filter((step) => step >= minStep && Number.isInteger(step)));
}

/** "12k", "1.5M". Hermes has no compact notation on iOS. */
export function formatAxisValue(value: number, { formatNumber }: Formatters): string {
  const { size, suffix } = COMPACT_UNITS.find((unit) => value >= unit.size) ?? {
    size: 1,
    suffix: "",
  };
  return `${formatNumber(value / size, Number.isInteger(value / size) ? 0 : 1)}${suffix}`;
}

/** Returns at most `maxCount` evenly spaced indexes, each in the middle of its share of columns. */
export function listLabelIndexes(columnCount: number, maxCount: number): number[] {
  const interval = Math.ceil(columnCount / Math.max(maxCount, 1));
  const labelCount = Math.floor(columnCount / interval);
  const firstIndex = Math.floor((columnCount - 1 - (labelCount - 1) * interval) / 2);
  return Array.from({ length: labelCount }, (_, index) => firstIndex + index * interval);
}

/** Returns the column under `x`, or the nearest one. */
export function getColumnIndex(x: number, width: number, columnCount: number): number {
  return Math.min(Math.max(Math.floor((x / width) * columnCount), 0), columnCount - 1);
}
