import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, TintedIcon, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface DeletionIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function DeletionIntro({ icon, title, message }: DeletionIntroProps): ReactElement {
  return (
    <View style={{ gap: spacing.xs, marginBottom: spacing.xs }}>
      <TintedIcon name={icon} size={48} />
      <AppText variant="heading" style={{ marginTop: spacing.sm }}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}
