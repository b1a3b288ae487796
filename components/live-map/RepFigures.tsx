import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, MetricTile, TileRow } from "@/components/ui";
import type { Trail } from "@/hooks/attendance/use-trail";
import { useFormatters } from "@/hooks/use-company-time";
import type { Visit } from "@/types/entities";
import type { Presence } from "@/utils/live-team";
import { calculateDayProgress } from "@/utils/visits";

const UNKNOWN_VALUE = "–";
const LOW_BATTERY_PERCENTAGE = 15;

interface RepFiguresProps {
  presence: Presence | null;
  /** Today's visits. Undefined while they are unknown. */
  visits: readonly Visit[] | undefined;
  trail: Trail | undefined;
}

export function RepFigures({ presence, visits, trail }: RepFiguresProps): ReactElement {
  const { formatNumber } = useFormatters();
  const battery = presence?.battery ?? null;
  const isBatteryLow = battery !== null && battery <= LOW_BATTERY_PERCENTAGE;
  const { completedCount, plannedCount, unplannedCount } = calculateDayProgress(visits ?? []);
  const visitText = plannedCount > 0 ? `${completedCount} of ${plannedCount}` : `${unplannedCount}`;

  return (
    <TileRow>
      {presence && (
        <MetricTile
          variant="inset"
          icon={isBatteryLow ? "battery-alert-variant-outline" : "battery-70"}
          label="Battery"
          value={battery === null ? UNKNOWN_VALUE : `${battery}%`}
        />
      )}
      <MetricTile
        variant="inset"
        icon="storefront-outline"
        label="Visits"
        value={visits ? visitText : UNKNOWN_VALUE}
      >
        {plannedCount > 0 && unplannedCount > 0 && (
          <AppText variant="caption" style={styles.note}>
            +{unplannedCount} unplanned
          </AppText>
        )}
      </MetricTile>
      <MetricTile
        variant="inset"
        icon="map-marker-distance"
        label="Route"
        value={trail ? `${formatNumber(trail.distanceKm, 1)} km` : UNKNOWN_VALUE}
      />
    </TileRow>
  );
}

const styles = StyleSheet.create({ note: { fontSize: 11, lineHeight: 14 } });
