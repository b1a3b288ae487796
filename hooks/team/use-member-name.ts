import { useRecords } from "@/hooks/records/use-records";

export function useMemberName(memberId: string | null): string | undefined {
  return useRecords("members").recordsById.get(memberId ?? "")?.name;
}
