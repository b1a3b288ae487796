import { useState, type ReactElement } from "react";

import { Banner, ConfirmSheet, ListRow } from "@/components/ui";
import { useSignOut } from "@/hooks/session/use-sign-out";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { formatCount } from "@/utils/formatters";

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const { pendingCount } = useSyncStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentRecords = pendingCount > 0;
  return (
    <>
      <ListRow
        title="Sign out"
        icon="logout"
        tone="neutral"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="Location sharing stops, and you'll need a connection to sign in again."
        confirmLabel={hasUnsentRecords ? "Sign out anyway" : "Sign out"}
        isDestructive={hasUnsentRecords}
        onConfirm={signOut}
      >
        {hasUnsentRecords && (
          <Banner
            tone="warning"
            icon="cloud-upload-outline"
            message={`${formatCount(pendingCount, "record")} not sent yet. Unsent work stays on this phone until you sign in here again.`}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
