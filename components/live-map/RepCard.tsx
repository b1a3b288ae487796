import type { ReactElement } from "react";
import { View } from "react-native";

import type { Trail } from "@/hooks/attendance/use-trail";
import { useToday } from "@/hooks/use-company-time";
import { useDayVisits } from "@/hooks/visits/use-day-visits";
import type { LiveRep } from "@/utils/live-team";

import { RepCardHeader } from "./RepCardHeader";
import { RepFigures } from "./RepFigures";
import { RepLinks } from "./RepLinks";
import { RepVisitRow } from "./RepVisitRow";

export function RepCard({ rep, trail }: { rep: LiveRep; trail: Trail | undefined }): ReactElement {
  const { member, presence } = rep;
  const dayVisits = useDayVisits(member.id, useToday());
  const visits = dayVisits.isLoading || dayVisits.error ? undefined : dayVisits.records;

  return (
    <View role="group" aria-label={`Details of ${member.name}`}>
      <RepCardHeader rep={rep} />
      <RepFigures presence={presence} visits={visits} trail={trail} />
      <RepVisitRow member={member} visits={visits} />
      <RepLinks rep={rep} />
    </View>
  );
}
