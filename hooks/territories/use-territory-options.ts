import { useRecords } from "@/hooks/records/use-records";

/** The company's territories in order of name. */
export function useTerritoryOptions(): { value: string; label: string }[] {
  return useRecords("territories")
    .records.map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
