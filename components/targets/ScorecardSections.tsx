import type { ReactElement } from "react";

import { EmptyState, HeroCard, RowGroup, SectionHeader } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { Schemas } from "@/types/entities";
import { getMeasurement, TARGET_METRICS } from "@/utils/targets";

import { ResultRow } from "./ResultRow";
import { ScorecardDays } from "./ScorecardDays";
import { ScorecardFigures } from "./ScorecardFigures";
import { TargetMeter } from "./TargetMeter";

interface ScorecardSectionsProps {
  scorecard: Schemas["Scorecard"];
  onMonthChange: (month: string) => void;
}

export function ScorecardSections({
  scorecard: { result, days, earlierResults },
  onMonthChange,
}: ScorecardSectionsProps): ReactElement {
  const { memberId, month } = result;
  const { formatDate } = useFormatters();
  return (
    <>
      <HeroCard style={{ gap: spacing.xl }}>
        {TARGET_METRICS.map((metric) => (
          <TargetMeter
            key={metric}
            isOnHero
            metric={metric}
            month={month}
            measurement={getMeasurement(result, metric)}
          />
        ))}
      </HeroCard>
      {days.length > 0 ? (
        <>
          <ScorecardFigures memberId={memberId} month={month} />
          <ScorecardDays memberId={memberId} days={days} />
        </>
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          tone="neutral"
          title="No work in this month"
          message="Days with visits, orders or hours are listed here."
        />
      )}
      {earlierResults.length > 0 && (
        <>
          <SectionHeader title="Earlier months" />
          <RowGroup>
            {earlierResults.map((earlierResult) => (
              <ResultRow
                key={earlierResult.month}
                title={formatDate(earlierResult.month, "month")}
                result={earlierResult}
                metric="orderValue"
                onPress={() => onMonthChange(earlierResult.month)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
