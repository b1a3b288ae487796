import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow, StatusChip } from "@/components/ui";
import { DELETION_STATUSES } from "@/constants/data-deletion";
import { useOwnDeletionRequest } from "@/hooks/data-deletion/use-own-deletion-request";

export function DataDeletionRow(): ReactElement {
  const { request } = useOwnDeletionRequest();
  return (
    <ListRow
      title="Data Deletion Request"
      icon="account-remove-outline"
      tone="neutral"
      trailing={request && <StatusChip {...DELETION_STATUSES[request.status]} />}
      onPress={() => router.push("/data-deletion")}
    />
  );
}
