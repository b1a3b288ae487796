import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MockLocationChip } from "@/components/attendance/MockLocationChip";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { StatusChip } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useRecordSyncState } from "@/hooks/sync/use-sync-status";
import type { Visit } from "@/types/entities";

/** The chips for what is unusual about a visit. Renders nothing for an ordinary one. */
export function VisitFlags({ visit }: { visit: Visit }): ReactElement | null {
  const isSynced = useRecordSyncState(visit.id) === "synced";
  const { isUnplanned, isOffSite, startMocked } = visit;
  if (isSynced && !isUnplanned && !isOffSite && !startMocked) return null;
  return (
    <View style={styles.chips}>
      {isUnplanned && <StatusChip label="Unplanned" tone="info" />}
      {isOffSite && <StatusChip label="Off-site" tone="warning" icon="map-marker-radius-outline" />}
      {startMocked && <MockLocationChip />}
      <UnsentChip id={visit.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
});
