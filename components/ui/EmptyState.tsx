import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import type { Action } from "./SectionHeader";
import { TintedIcon } from "./TintedIcon";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <TintedIcon name={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} size="compact" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  text: { gap: spacing.xs, maxWidth: 320 },
});
