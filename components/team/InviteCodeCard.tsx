import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Button, Card } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useShareInviteCode } from "@/hooks/team/use-share-invite-code";

interface InviteCodeCardProps {
  inviteCode: string;
}

export function InviteCodeCard({ inviteCode }: InviteCodeCardProps): ReactElement {
  const shareInviteCode = useShareInviteCode();
  return (
    <Card>
      <View style={styles.row}>
        <View>
          <AppText variant="label" color="textSecondary">
            Invite code
          </AppText>
          <AppText testID="invite-code" variant="heading" selectable style={styles.code}>
            {inviteCode}
          </AppText>
        </View>
        <Button
          label="Share"
          aria-label="Share invite code"
          icon="share-variant-outline"
          variant="tinted"
          size="compact"
          onPress={shareInviteCode}
        />
      </View>
      <AppText variant="caption">Anyone with this code can join as a sales rep.</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  code: { letterSpacing: 2 },
});
