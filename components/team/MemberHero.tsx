import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Avatar, HeroCard } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/roles";
import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";
import type { Member } from "@/types/entities";

interface MemberHeroProps {
  member: Member;
  trailing?: ReactNode;
}

export function MemberHero({ member, trailing }: MemberHeroProps): ReactElement {
  const { name, role, email } = member;
  const { isStacked } = useLayout();
  return (
    <HeroCard style={styles.card}>
      {!isStacked && <Avatar name={name} size={56} tone="accent" />}
      <View style={styles.text}>
        <AppText variant="section" color="onHero">
          {name}
        </AppText>
        <AppText variant="label" color="onHeroAccent">
          {ROLE_LABELS[role]}
        </AppText>
        {email && (
          <AppText variant="caption" color="onHeroSecondary">
            {email}
          </AppText>
        )}
      </View>
      {trailing}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
