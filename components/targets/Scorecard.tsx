import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { RecordPlaceholder } from "@/components/navigation/RecordPlaceholder";
import { StaleReportBanner } from "@/components/reports/StaleReportBanner";
import { FailureState, Skeleton, SkeletonRows, StackScreen } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useRecords } from "@/hooks/records/use-records";
import { REPORTS_KEY } from "@/hooks/reports/use-report-data";
import { useEditableResults } from "@/hooks/targets/use-editable-results";
import { useLeaderboard, useScorecard } from "@/hooks/targets/use-target-results";
import { describeError } from "@/services/api/error-messages";
import { toErrorDetails } from "@/services/api/errors";
import { rankResults } from "@/utils/targets";

import { MonthStepper } from "./MonthStepper";
import { ScorecardSections } from "./ScorecardSections";
import { SetTargetsButton } from "./SetTargetsButton";

interface ScorecardProps {
  memberId: string;
  month: string;
  onMonthChange: (month: string) => void;
}

export function Scorecard({ memberId, month, onMonthChange }: ScorecardProps): ReactElement {
  const queryClient = useQueryClient();
  const member = useRecords("members").recordsById.get(memberId);
  const report = useScorecard(memberId, month);
  const { data: scorecard } = report;
  const editableResults = useEditableResults(scorecard ? [scorecard.result] : []);
  const ranking = rankResults(useLeaderboard(month).data?.items ?? [], "orderValue");
  const rank = ranking.find(({ result }) => result.memberId === memberId)?.rank;

  if (report.error && toErrorDetails(report.error).code === "not_found") {
    return (
      <RecordPlaceholder
        title="Scorecard"
        subject="the scorecard"
        error={report.error}
        refresh={report.refresh}
      />
    );
  }
  return (
    // The key scrolls to the top when the month changes.
    <StackScreen
      key={month}
      title={member?.name ?? "Scorecard"}
      subtitle={rank ? `No. ${rank} of ${ranking.length} by order value` : member && "Scorecard"}
      toolbar={<MonthStepper month={month} onChange={onMonthChange} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: [REPORTS_KEY] })}
      footer={
        editableResults.length > 0 && (
          <SetTargetsButton label="Set targets" month={month} results={editableResults} />
        )
      }
    >
      <StaleReportBanner report={report} />
      {scorecard && <ScorecardSections scorecard={scorecard} onMonthChange={onMonthChange} />}
      {report.error ? (
        <FailureState
          title="Couldn't load the scorecard"
          message={describeError(report.error)}
          onRetry={report.refresh}
        />
      ) : null}
      {report.isLoading && (
        <>
          <Skeleton height={250} borderRadius={radius.card} />
          <SkeletonRows rowCount={3} />
        </>
      )}
    </StackScreen>
  );
}
