import { useRecords } from "@/hooks/records/use-records";
import { compareText } from "@/utils/compare";

/** The company's territories in order of name. */
export function useTerritoryOptions(): { value: string; label: string }[] {
  return useRecords("territories")
    .records.map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => compareText(first.label, second.label));
}
