import { useState, type ReactElement } from "react";

import { StaleReportBanner } from "@/components/reports/StaleReportBanner";
import { AppText, DataList, SegmentedControl, StackScreen } from "@/components/ui";
import { METRIC_LABELS } from "@/constants/targets";
import { useNoRepsState } from "@/hooks/setup/use-no-reps-state";
import { useEditableResults } from "@/hooks/targets/use-editable-results";
import { useLeaderboard } from "@/hooks/targets/use-target-results";
import { useToday } from "@/hooks/use-company-time";
import { describeError } from "@/services/api/error-messages";
import { getMonthStart } from "@/utils/periods";
import { hasTarget, rankResults, TARGET_METRICS, type TargetMetric } from "@/utils/targets";

import { CopyTargetsCard } from "./CopyTargetsCard";
import { LeaderboardRow } from "./LeaderboardRow";
import { MonthStepper } from "./MonthStepper";
import { SetTargetsButton } from "./SetTargetsButton";
import { TeamResultCard } from "./TeamResultCard";

const METRIC_OPTIONS = TARGET_METRICS.map((value) => ({ value, label: METRIC_LABELS[value] }));

interface LeaderboardProps {
  month: string;
  onMonthChange: (month: string) => void;
}

export function Leaderboard({ month, onMonthChange }: LeaderboardProps): ReactElement {
  const [metric, setMetric] = useState<TargetMetric>("orderValue");
  const noRepsState = useNoRepsState("Set monthly targets and follow them here.");
  const currentMonth = getMonthStart(useToday());
  const leaderboard = useLeaderboard(month);
  const results = leaderboard.data?.items ?? [];
  const sourceMonth = leaderboard.data?.previousTargetMonth;
  const editableResults = useEditableResults(results);
  const isEditable = editableResults.length > 0;

  const header = results.length > 0 && (
    <>
      <StaleReportBanner report={leaderboard} />
      <SegmentedControl options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      <TeamResultCard month={month} metric={metric} results={results} />
      {isEditable && sourceMonth && !editableResults.some(hasTarget) ? (
        <CopyTargetsCard month={month} sourceMonth={sourceMonth} />
      ) : null}
    </>
  );
  return (
    <StackScreen
      title="Leaderboard"
      isScrollable={false}
      toolbar={<MonthStepper month={month} onChange={onMonthChange} />}
      footer={
        isEditable && (
          <SetTargetsButton label="Set team targets" month={month} results={editableResults} />
        )
      }
    >
      <DataList
        items={rankResults(results, metric)}
        getKey={({ result }) => result.memberId}
        renderItem={(item) => <LeaderboardRow {...item} metric={metric} />}
        header={header}
        footer={
          month === currentMonth &&
          results.some(hasTarget) && (
            <AppText variant="caption" align="center">
              The tick on a bar marks where the rep should be today.
            </AppText>
          )
        }
        empty={{ icon: "podium", ...noRepsState }}
        isLoading={leaderboard.isLoading}
        errorTitle="Couldn't load the leaderboard"
        errorMessage={leaderboard.error ? describeError(leaderboard.error) : null}
        onRefresh={leaderboard.refresh}
      />
    </StackScreen>
  );
}
