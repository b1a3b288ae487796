/** "pairs" draws each column's `total` beside its `value`. */
export type ChartKind = "bars" | "pairs" | "area";

export interface ChartColumn {
  axisLabel: string;
  /** With `valueText`: what a touch and a screen reader say about the column. */
  label: string;
  valueText: string;
  value: number;
  total?: number;
}
