import { useRecords } from "@/hooks/records/use-records";

/** The name to show for the owner of a record in the current member's scope. */
export function useOwnerName({ memberId }: { memberId: string }): string {
  const { recordsById, isLoading, error } = useRecords("members");
  return recordsById.get(memberId)?.name ?? (isLoading || error ? "" : "Former member");
}
