import { router } from "expo-router";
import type { ReactElement } from "react";

import { openPlan } from "@/components/planner/open-plan";
import { CallButton } from "@/components/team/CallButton";
import { ListRow } from "@/components/ui";
import { VisitFlags } from "@/components/visits/VisitFlags";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Member, Visit } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import type { Formatters } from "@/utils/formatters";
import { describeSiteCheck } from "@/utils/visit-text";
import { findVisitInProgress, isRemaining } from "@/utils/visits";

interface RepVisitRowProps {
  member: Member;
  /** Today's visits. Undefined while they are unknown. */
  visits: readonly Visit[] | undefined;
}

function findCurrentVisit(visits: readonly Visit[]): Visit | undefined {
  return (
    findVisitInProgress(visits) ?? visits.find(isRemaining) ?? visits.findLast((it) => it.endAt)
  );
}

function describeVisit(visit: Visit, formatters: Formatters): { title: string; subtitle: string } {
  const { clientName, plannedTime, startAt, endAt } = visit;
  const { formatTime, formatWallClockTime } = formatters;
  if (endAt) return { title: clientName, subtitle: `Last visit, ended ${formatTime(endAt)}` };
  if (startAt) {
    const details = [`Since ${formatTime(startAt)}`, describeSiteCheck(visit, formatters)];
    return { title: `At ${clientName}`, subtitle: joinCaption(details) };
  }
  const subtitle = joinCaption(["Next visit", plannedTime && formatWallClockTime(plannedTime)]);
  return { title: clientName, subtitle };
}

/** The visit in progress, else the next one, else the last one. */
export function RepVisitRow({ member, visits }: RepVisitRowProps): ReactElement {
  const formatters = useFormatters();
  const today = useToday();
  const visit = visits && findCurrentVisit(visits);
  const callButton = member.phone && <CallButton name={member.name} phone={member.phone} />;

  if (!visit) {
    return (
      <ListRow
        icon="calendar-blank-outline"
        tone="neutral"
        title={visits ? "No visits today" : "Today's visits"}
        subtitle="Open the planner"
        onPress={() => openPlan(member.id, today)}
        action={callButton}
      />
    );
  }
  return (
    <ListRow
      {...describeVisit(visit, formatters)}
      icon="storefront-outline"
      tone={visit.status === "in_progress" ? "accent" : "neutral"}
      onPress={() => router.push(`/visits/${visit.id}`)}
      action={callButton}
    >
      <VisitFlags visit={visit} />
    </ListRow>
  );
}
