import { useRecords } from "@/hooks/records/use-records";

export function useTerritoryName(territoryId: string | null): string | undefined {
  return useRecords("territories").recordsById.get(territoryId ?? "")?.name;
}
