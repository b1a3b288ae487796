import { useState, type ReactElement } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { AppText, ListRow, MenuSheet, TintedIcon } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/roles";
import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useInvitationActions } from "@/hooks/team/use-invitation-actions";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import { useLayout } from "@/hooks/theme/use-layout";
import { useCompanyTime, useFormatters, useNow } from "@/hooks/use-company-time";
import type { Invitation } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { isInvitationExpired } from "@/utils/team";

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { id, email, role, territoryId, expiresAt } = invitation;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { resendInvitation, revokeInvitation } = useInvitationActions();
  const reportSave = useSaveFeedback();
  const { formatDate } = useFormatters();
  const expiryDate = formatDate(useCompanyTime().getDate(expiresAt), "short");
  const territoryName = useTerritoryName(territoryId);
  const isExpired = isInvitationExpired(invitation, useNow());
  const { isNarrow, isStacked } = useLayout();
  return (
    <>
      <ListRow
        title={email}
        subtitle={joinCaption([ROLE_LABELS[role], territoryName])}
        leading={
          !isNarrow &&
          !isStacked && (
            <TintedIcon name="email-outline" tone={isExpired ? "danger" : "info"} isRound />
          )
        }
        hasChevron={false}
        onPress={() => setIsMenuOpen(true)}
      >
        <AppText variant="label" color={isExpired ? "danger" : "info"}>
          {isExpired ? `Expired ${expiryDate}` : `Valid until ${expiryDate}`}
        </AppText>
      </ListRow>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Invitation"
        subtitle={email}
        actions={[
          {
            label: "Send again",
            description: "Emails a new code. The old one stops working.",
            icon: "email-sync-outline",
            onPress: () => void reportSave(resendInvitation(id), "Invitation sent again"),
          },
          {
            label: "Revoke invitation",
            description: "Their code stops working.",
            icon: "email-remove-outline",
            isDestructive: true,
            onPress: () => void reportSave(revokeInvitation(id), "Invitation revoked"),
          },
        ]}
      >
        <ConnectionRequiredBanner />
      </MenuSheet>
    </>
  );
}
