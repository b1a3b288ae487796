import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui";
import { VisitFlags } from "@/components/visits/VisitFlags";
import { VisitStatusChip } from "@/components/visits/VisitStatusChip";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import { joinCaption } from "@/utils/caption";

/** A visit in a list of several members' visits. */
export function TeamVisitRow({ visit }: { visit: Visit }): ReactElement {
  const { formatTime } = useFormatters();
  const details = [useOwnerName(visit), visit.startAt && formatTime(visit.startAt)];
  return (
    <ListRow
      title={visit.clientName}
      subtitle={joinCaption(details)}
      trailing={<VisitStatusChip visit={visit} />}
      onPress={() => router.push(`/visits/${visit.id}`)}
    >
      <VisitFlags visit={visit} />
    </ListRow>
  );
}
