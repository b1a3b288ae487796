import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Avatar, HeroCard } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/roles";
import { spacing } from "@/constants/theme";
import { useSession } from "@/hooks/session/use-session";
import { useCurrentMember } from "@/hooks/session/use-workspace";

export function MemberCard(): ReactElement {
  const { name, role } = useCurrentMember();
  const state = useSession();
  return (
    <HeroCard style={styles.card}>
      <Avatar name={name} size={56} tone="accent" />
      <View style={styles.text}>
        <AppText variant="section" color="onHero">
          {name}
        </AppText>
        <AppText variant="label" color="onHeroAccent">
          {ROLE_LABELS[role]}
        </AppText>
        {state.status === "signedIn" && (
          <AppText variant="caption" color="onHeroSecondary">
            {state.account.email}
          </AppText>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
