import { useRecords } from "@/hooks/records/use-records";

export function useManagerName(managerId: string | null): string | undefined {
  return useRecords("members").recordsById.get(managerId ?? "")?.name;
}
