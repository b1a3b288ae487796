import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CallButton } from "@/components/team/CallButton";
import { AppText, Avatar, ListRow, MetricTile, TileRow } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/roles";
import { spacing } from "@/constants/theme";
import type { Trail } from "@/hooks/attendance/use-trail";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import { useFormatters } from "@/hooks/use-company-time";
import type { LiveRep } from "@/utils/live-team";

import { PresenceChip } from "./PresenceChip";
import { RepLinks } from "./RepLinks";
import { RepVisitRow } from "./RepVisitRow";

const UNKNOWN_VALUE = "–";
const LOW_BATTERY_PERCENTAGE = 15;

export function RepCard({ rep, trail }: { rep: LiveRep; trail: Trail | undefined }): ReactElement {
  const { member, presence } = rep;
  const { formatNumber, formatTime } = useFormatters();
  const territoryName = useTerritoryName(member.territoryId);
  const battery = presence?.battery ?? null;
  const isBatteryLow = battery !== null && battery <= LOW_BATTERY_PERCENTAGE;
  const callButton = member.phone && <CallButton name={member.name} phone={member.phone} />;
  const routeTile = (
    <MetricTile
      variant="inset"
      icon="map-marker-distance"
      label={presence ? "Route" : "Route today"}
      value={trail ? `${formatNumber(trail.distanceKm, 1)} km` : UNKNOWN_VALUE}
    />
  );

  return (
    <View role="group" aria-label={`Details of ${member.name}`}>
      <View style={styles.header}>
        <Avatar name={member.name} />
        <View style={styles.headerContent}>
          <View style={styles.identity}>
            <AppText role="heading" variant="section">
              {member.name}
            </AppText>
            <AppText variant="caption">{territoryName ?? ROLE_LABELS[member.role]}</AppText>
          </View>
          <PresenceChip presence={presence} />
        </View>
      </View>
      {presence ? (
        <>
          <TileRow>
            <MetricTile
              variant="inset"
              icon={isBatteryLow ? "battery-alert-variant-outline" : "battery-70"}
              label="Battery"
              value={battery === null ? UNKNOWN_VALUE : `${battery}%`}
            />
            <MetricTile
              variant="inset"
              icon="crosshairs-gps"
              label="GPS"
              value={
                presence.accuracyM === null
                  ? UNKNOWN_VALUE
                  : `±${formatNumber(presence.accuracyM)} m`
              }
            />
            {routeTile}
          </TileRow>
          <RepVisitRow memberId={member.id} />
          <ListRow
            icon={presence.mocked ? "map-marker-alert-outline" : "clock-outline"}
            tone={presence.mocked ? "danger" : "accent"}
            title={
              presence.mocked ? "Mock location" : `Checked in at ${formatTime(presence.checkInAt)}`
            }
            subtitle={
              presence.mocked
                ? "Set by an app, not by GPS"
                : `Last position at ${formatTime(presence.at)}`
            }
            onPress={() => router.push(`/attendance/${presence.attendanceId}`)}
            action={callButton}
          />
        </>
      ) : (
        <>
          <TileRow>{routeTile}</TileRow>
          <RepVisitRow memberId={member.id} />
          <ListRow
            icon="calendar-clock-outline"
            title="Attendance"
            subtitle="Times and hours by day"
            onPress={() =>
              router.push({ pathname: "/attendance", params: { memberId: member.id } })
            }
            action={callButton}
          />
        </>
      )}
      <RepLinks memberId={member.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.md },
  headerContent: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  identity: { flexShrink: 1 },
});
