import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow, RowGroup, StatusChip } from "@/components/ui";
import { ATTENTION_KINDS } from "@/constants/attention";
import { useAttention } from "@/hooks/attention/use-attention";
import { useFormatters } from "@/hooks/use-company-time";
import type { AttentionGroup } from "@/types/entities";
import { countAttentionItems } from "@/utils/attention";
import { formatCount } from "@/utils/formatters";

function describeGroups([mostUrgentGroup]: readonly AttentionGroup[]): string {
  if (!mostUrgentGroup) return "Nothing right now";
  return formatCount(mostUrgentGroup.count, ...ATTENTION_KINDS[mostUrgentGroup.kind].countNouns);
}

/** The link to Needs attention on Reports. It has one height in every state. */
export function AttentionSummary(): ReactElement {
  const groups = useAttention().data?.groups;
  const { formatNumber } = useFormatters();
  const count = countAttentionItems(groups ?? []);
  const isClear = groups?.length === 0;
  const loadedTone = isClear ? "success" : "warning";
  return (
    <RowGroup>
      <ListRow
        icon={isClear ? "check-circle-outline" : "alert-circle-outline"}
        tone={groups ? loadedTone : "neutral"}
        title="Needs attention"
        subtitle={groups ? describeGroups(groups) : "What to look at today"}
        trailing={count > 0 && <StatusChip label={formatNumber(count)} tone="warning" />}
        onPress={() => router.push("/attention")}
      />
    </RowGroup>
  );
}
