import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { UnsentChip } from "@/components/sync/UnsentChip";
import { StatusChip } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useRecordSyncState } from "@/hooks/sync/use-sync-status";
import type { Client } from "@/types/entities";

/** Renders nothing for an approved, active client that the server has. */
export function ClientChips({ client }: { client: Client }): ReactElement | null {
  const isSynced = useRecordSyncState(client.id) === "synced";
  const isInReview = client.status === "pending" && !client.archived && isSynced;
  if (isSynced && !isInReview && !client.archived) return null;
  return (
    <View style={styles.chips}>
      {isInReview && <StatusChip label="In review" tone="info" />}
      {client.archived && (
        <StatusChip label={client.status === "rejected" ? "Rejected" : "Archived"} />
      )}
      <UnsentChip id={client.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: 2 },
});
