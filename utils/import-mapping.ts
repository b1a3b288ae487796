import type { Schemas } from "@/types/entities";

export type ImportReport = Schemas["ImportReport"];

/** The index of the file's column, by attribute name. */
export type ColumnMapping = Record<string, number>;

const LETTER_COUNT = 26;

export function getMapping({ columns }: ImportReport): ColumnMapping {
  return Object.fromEntries(
    columns.flatMap(({ attribute, sourceIndex }) =>
      sourceIndex === null ? [] : [[attribute, sourceIndex]],
    ),
  );
}

export function isMappingOf(report: ImportReport, mapping: ColumnMapping): boolean {
  return report.columns.every(
    ({ attribute, sourceIndex }) => (mapping[attribute] ?? null) === sourceIndex,
  );
}

/** A column of the file fills one attribute, so `sourceIndex` leaves its previous one. */
export function assignColumn(
  mapping: ColumnMapping,
  attribute: string,
  sourceIndex: number | null,
): ColumnMapping {
  const others = Object.entries(mapping).filter(
    ([name, index]) => name !== attribute && index !== sourceIndex,
  );
  return Object.fromEntries(sourceIndex === null ? others : [...others, [attribute, sourceIndex]]);
}

/** Returns A for 0 and AA for 26, as a spreadsheet does. */
export function getColumnLetters(index: number): string {
  const prefix = index < LETTER_COUNT ? "" : getColumnLetters(Math.floor(index / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode("A".charCodeAt(0) + (index % LETTER_COUNT));
}

export function getSourceColumnName({ sourceColumns }: ImportReport, index: number): string {
  return sourceColumns[index]?.header || `Column ${getColumnLetters(index)}`;
}

export function countWrittenRows({ newCount, changedCount }: ImportReport): number {
  return newCount + changedCount;
}

export function countRows(report: ImportReport): number {
  return countWrittenRows(report) + report.unchangedCount + report.refusals.length;
}
