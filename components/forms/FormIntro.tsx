import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, TintedIcon, type IconName } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface FormIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function FormIntro({ icon, title, message }: FormIntroProps): ReactElement {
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
