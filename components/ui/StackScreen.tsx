import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { goBack } from "@/hooks/navigation/go-back";
import { useLayout } from "@/hooks/theme/use-layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ScreenFrame, type ScreenContentProps } from "./ScreenFrame";

interface StackScreenProps extends ScreenContentProps {
  title: string;
  subtitle?: string;
  /** A status chip. It moves under the title when the header is short of width. */
  status?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Pinned under the title: a search field, chips or a segmented control. */
  toolbar?: ReactNode;
  onBack?: () => void;
}

export function StackScreen({
  title,
  subtitle,
  status,
  actions,
  toolbar,
  onBack = goBack,
  ...contentProps
}: StackScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isNarrow, isStacked } = useLayout();
  const isStatusBelow = isStacked || (isNarrow && Boolean(actions));
  const header = (
    <>
      <View style={styles.row}>
        <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        <View style={styles.text}>
          <AppText role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          ) : null}
          {isStatusBelow && status}
        </View>
        {!isStatusBelow && status}
        {actions ? <View style={[styles.row, styles.actions]}>{actions}</View> : null}
      </View>
      {toolbar}
    </>
  );
  return <ScreenFrame header={header} bottomInset={insets.bottom} {...contentProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1, marginLeft: spacing.xs },
  actions: { maxWidth: "50%" },
});
