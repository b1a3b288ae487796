import { useState, type ReactElement } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { ConfirmSheet, ListRow } from "@/components/ui";
import { useCompanyActions } from "@/hooks/company/use-company-actions";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";

export function ReplaceCodeRow(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = useConfirmedAction({
    runAction: useCompanyActions().replaceInviteCode,
    successMessage: "Invite code replaced",
    onClose: () => setIsConfirming(false),
  });
  return (
    <>
      <ListRow
        title="Replace invite code"
        subtitle="If it has reached the wrong people"
        icon="key-change"
        tone="neutral"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...confirmation}
        isOpen={isConfirming}
        title="Replace the invite code?"
        message="The current code stops working at once. Your members and emailed invitations aren't affected."
        confirmLabel="Replace code"
      >
        {!confirmation.errorMessage && <ConnectionRequiredBanner />}
      </ConfirmSheet>
    </>
  );
}
