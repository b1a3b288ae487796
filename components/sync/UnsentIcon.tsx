import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui";
import { useRecordSyncState } from "@/hooks/sync/use-sync-status";

/** An UnsentChip for rows whose height must not change, such as those that are dragged. */
export function UnsentIcon({ id }: { id: string }): ReactElement | null {
  const state = useRecordSyncState(id);
  if (state === "synced") return null;
  const isFailed = state === "failed";
  return (
    <View accessible role="img" aria-label={isFailed ? "Couldn't send" : "Not sent yet"}>
      <Icon
        name={isFailed ? "cloud-alert-outline" : "cloud-upload-outline"}
        size={18}
        color={isFailed ? "danger" : "warning"}
      />
    </View>
  );
}
