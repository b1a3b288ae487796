import type { ReactElement } from "react";

import { ClientSelectChip } from "@/components/clients/ClientSelectChip";
import { TeamFilterChips } from "@/components/team/TeamFilterChips";
import { DataList, SelectChip, StackScreen } from "@/components/ui";
import { FIELD_REPORT_TYPES } from "@/constants/field-reports";
import { useFieldReports } from "@/hooks/field-reports/use-field-reports";
import { useListState } from "@/hooks/records/use-list-state";
import { useTeamChoices } from "@/hooks/team/use-team-choices";
import type { FieldReport } from "@/types/entities";
import { listOptions } from "@/components/ui/list-options";

import { FieldReportCard } from "./FieldReportCard";

type FeedChoices = { type: FieldReport["type"] | "all"; clientId: string | null };

const TYPE_OPTIONS = listOptions({
  all: { label: "Any type", icon: "shape-outline" },
  ...FIELD_REPORT_TYPES,
});

export function FieldReportFeed(): ReactElement {
  const choicesState = useTeamChoices<FeedChoices>({ type: "all", clientId: null });
  const { choices, teamFilters, isFiltered, setChoices, clearChoices } = choicesState;
  const reports = useFieldReports("server", {
    ...teamFilters,
    type: choices.type === "all" ? undefined : choices.type,
    clientId: choices.clientId ?? undefined,
  });
  const listState = useListState(reports);
  const noMatch = { message: "No report matches these filters.", onClear: clearChoices };
  return (
    <StackScreen
      title="Field reports"
      isScrollable={false}
      toolbar={
        <TeamFilterChips state={choicesState}>
          <SelectChip
            title="Type"
            options={TYPE_OPTIONS}
            value={choices.type}
            onChange={(type) => setChoices({ type })}
          />
          <ClientSelectChip
            clientId={choices.clientId}
            onChange={(clientId) => setChoices({ clientId })}
          />
        </TeamFilterChips>
      }
    >
      <DataList
        {...listState}
        errorTitle="Couldn't load the field reports"
        variant="cards"
        getKey={({ id }) => id}
        renderItem={(report) => <FieldReportCard report={report} showsOwner />}
        scrollResetKey={JSON.stringify(choices)}
        noMatch={isFiltered ? noMatch : undefined}
        empty={{
          icon: "note-text-outline",
          title: "No field reports yet",
          message: "What your team reports from shops and streets shows up here.",
        }}
      />
    </StackScreen>
  );
}
