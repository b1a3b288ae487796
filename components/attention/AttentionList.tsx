import { useState, type ReactElement } from "react";

import { StaleReportBanner } from "@/components/reports/StaleReportBanner";
import {
  AppText,
  DataList,
  FilterChips,
  StackScreen,
  TextButton,
  type Option,
} from "@/components/ui";
import { ATTENTION_KINDS } from "@/constants/attention";
import { useAttention } from "@/hooks/attention/use-attention";
import { useFormatters } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import type { AttentionGroup } from "@/types/entities";
import {
  countAttentionItems,
  listGroupRows,
  listPreviewRows,
  type AttentionFilter,
  type AttentionListRow,
} from "@/utils/attention";

import { AttentionRow } from "./AttentionRow";

export function AttentionList(): ReactElement {
  const { formatNumber } = useFormatters();
  const [filter, setFilter] = useState<AttentionFilter>("all");
  const report = useAttention();
  const groups = report.data?.groups ?? [];
  // Undefined also once the selected group has been cleared, which returns to all groups.
  const selectedGroup = groups.find(({ kind }) => kind === filter);
  const activeFilter = selectedGroup?.kind ?? "all";

  const getLabel = ({ kind }: AttentionGroup): string => ATTENTION_KINDS[kind].label;
  const options: Option<AttentionFilter>[] = [
    { value: "all", label: `All ${formatNumber(countAttentionItems(groups))}` },
    ...groups.map((it) => ({ value: it.kind, label: `${getLabel(it)} ${formatNumber(it.count)}` })),
  ];

  function renderRow({ group, item }: AttentionListRow): ReactElement {
    if (item) return <AttentionRow kind={group.kind} item={item} />;
    const label = `Show all ${formatNumber(group.count)}`;
    return (
      <TextButton
        label={label}
        aria-label={`${label}: ${getLabel(group)}`}
        onPress={() => setFilter(group.kind)}
      />
    );
  }

  return (
    <StackScreen
      title="Needs attention"
      isScrollable={false}
      toolbar={
        groups.length > 0 && (
          <FilterChips options={options} value={activeFilter} onChange={setFilter} />
        )
      }
    >
      <DataList
        items={selectedGroup ? listGroupRows(selectedGroup) : listPreviewRows(groups)}
        getKey={({ group, item }) => `${group.kind}/${item?.recordId ?? "rest"}`}
        renderItem={renderRow}
        getSectionTitle={({ group }) => getLabel(group)}
        scrollResetKey={activeFilter}
        header={report.staleSince !== null && <StaleReportBanner report={report} />}
        footer={selectedGroup && <GroupNote group={selectedGroup} />}
        empty={{
          icon: "check-circle-outline",
          tone: "success",
          title: "Nothing needs attention",
          message: "Missed visits, location problems and overdue tasks show up here.",
        }}
        isLoading={report.isLoading}
        errorTitle="Couldn't load what needs attention"
        errorMessage={report.error ? describeError(report.error) : null}
        onRefresh={report.refresh}
      />
    </StackScreen>
  );
}

function GroupNote({ group: { kind, count, items } }: { group: AttentionGroup }): ReactElement {
  const { formatNumber } = useFormatters();
  const limitNote = ` Showing the first ${items.length} of ${formatNumber(count)}.`;
  return (
    <AppText variant="caption" align="center">
      {ATTENTION_KINDS[kind].rule}
      {count > items.length ? limitNote : ""}
    </AppText>
  );
}
