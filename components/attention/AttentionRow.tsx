import { router } from "expo-router";
import type { ReactElement } from "react";

import { openPlan } from "@/components/planner/open-plan";
import { ListRow } from "@/components/ui";
import { ATTENTION_KINDS } from "@/constants/attention";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters, useNow, useToday } from "@/hooks/use-company-time";
import type { AttentionGroup, AttentionItem } from "@/types/entities";
import { describeAttentionItem } from "@/utils/attention";

interface AttentionRowProps {
  kind: AttentionGroup["kind"];
  item: AttentionItem;
}

export function AttentionRow({ kind, item }: AttentionRowProps): ReactElement {
  const { entity, recordId, memberId, subject } = item;
  const { icon, tone } = ATTENTION_KINDS[kind];
  const today = useToday();
  const memberName = useOwnerName({ memberId: memberId ?? "" });
  const problem = describeAttentionItem(kind, item, useNow(), useFormatters());

  // A member who has not checked in has no attendance record, so their plan opens instead.
  function openRecord(): void {
    if (entity === "members") openPlan(recordId, today);
    else router.push(`/${entity}/${recordId}`);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={subject ?? memberName}
      subtitle={subject && memberId ? `${memberName} · ${problem}` : problem}
      onPress={openRecord}
    />
  );
}
