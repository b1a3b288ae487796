import type { ReactElement } from "react";

import { useCurrentMember } from "@/hooks/session/use-workspace";
import { AppText, ListRow, RowGroup, TextButton } from "@/components/ui";
import type { ConflictNotice } from "@/services/outbox/conflict-notices";

export function NoticeCard({
  notice,
  onDismiss,
}: {
  notice: ConflictNotice;
  onDismiss: () => void;
}): ReactElement {
  const { title, detail } = notice.label;
  const decider = useCurrentMember().role === "rep" ? "Your manager" : "Another manager";
  // A decision leaves an expense submitted only if its amount is not the one that the manager saw.
  const message =
    notice.entity === "expenses" && notice.status === "submitted"
      ? "The amount changed before your decision arrived. Review it again."
      : `${decider} marked this as ${notice.status.replaceAll("_", " ")}, which replaces your change.`;
  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={detail}
        icon="account-edit-outline"
        tone="info"
        action={<TextButton label="Got it" aria-label={`Got it: ${title}`} onPress={onDismiss} />}
      >
        <AppText variant="caption" color="info">
          {message}
        </AppText>
      </ListRow>
    </RowGroup>
  );
}
