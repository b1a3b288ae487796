import { useRecords } from "@/hooks/records/use-records";
import { useFormatters } from "@/hooks/use-company-time";
import type { LiveRep } from "@/utils/live-team";

/** Returns the line under a rep's name, such as "North · since 09:00". */
export function useRepSummary({ member, presence }: LiveRep): string {
  const { formatTime } = useFormatters();
  const territory = useRecords("territories").recordsById.get(member.territoryId ?? "");
  if (!presence) return territory?.name ?? "Not checked in";
  const checkInTime = formatTime(presence.checkInAt);
  return territory ? `${territory.name} · since ${checkInTime}` : `Since ${checkInTime}`;
}
