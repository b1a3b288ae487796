import type { ReactElement } from "react";

import { TargetMeter } from "@/components/targets/TargetMeter";
import { Card, SectionHeader } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useOwnResult } from "@/hooks/targets/use-own-result";
import { getMeasurement, TARGET_METRICS } from "@/utils/targets";

/** Renders nothing in a month without a target. */
export function TargetsSection(): ReactElement | null {
  const result = useOwnResult();
  if (!result) return null;
  const meters = TARGET_METRICS.map((metric) => ({
    metric,
    measurement: getMeasurement(result, metric),
  })).filter(({ measurement }) => measurement.target !== null);
  return (
    <>
      <SectionHeader title="This month's targets" />
      <Card style={{ gap: spacing.xl }}>
        {meters.map((meter) => (
          <TargetMeter key={meter.metric} month={result.month} {...meter} />
        ))}
      </Card>
    </>
  );
}
