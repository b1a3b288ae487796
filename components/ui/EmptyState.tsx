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
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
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
      {action && (
        <View style={styles.actions}>
          <Button {...action} size="compact" />
          {secondaryAction && <Button {...secondaryAction} variant="secondary" size="compact" />}
        </View>
      )}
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
  actions: { gap: spacing.sm },
  text: { gap: spacing.xs, maxWidth: 320 },
});
