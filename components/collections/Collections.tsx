import { useState, type ReactElement } from "react";

import { TeamFilterChips } from "@/components/team/TeamFilterChips";
import { SegmentedControl, StackScreen } from "@/components/ui";
import { useTeamChoices } from "@/hooks/team/use-team-choices";

import { DailyCollectionList } from "./DailyCollectionList";
import { DebtorList } from "./DebtorList";

const VIEW_OPTIONS = [
  { value: "collected", label: "Collected" },
  { value: "owed", label: "Owed" },
] as const;

type CollectionsView = (typeof VIEW_OPTIONS)[number]["value"];

export function Collections({ initialView }: { initialView: CollectionsView }): ReactElement {
  const [view, setView] = useState(initialView);
  const choicesState = useTeamChoices<object>({ period: "thisMonth" });
  return (
    <StackScreen
      title="Collections"
      isScrollable={false}
      toolbar={
        <>
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          {view === "collected" && <TeamFilterChips state={choicesState} />}
        </>
      }
    >
      {view === "collected" ? <DailyCollectionList choicesState={choicesState} /> : <DebtorList />}
    </StackScreen>
  );
}
