import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ScreenFrame, type ScreenContentProps } from "./ScreenFrame";
import { Touchable } from "./Touchable";

interface TabScreenProps extends ScreenContentProps {
  title: string;
  /** The small line above the title. */
  eyebrow?: string;
  /** Makes the title a dropdown button. */
  onTitlePress?: () => void;
  actions?: ReactNode;
  /** Pinned under the title: a search field, chips or a segmented control. */
  toolbar?: ReactNode;
}

export function TabScreen({
  title,
  eyebrow,
  onTitlePress,
  actions,
  toolbar,
  ...contentProps
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const titleText = (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={styles.title}
    >
      {title}
    </AppText>
  );
  const header = (
    <>
      <View style={styles.row}>
        <View style={styles.text}>
          {eyebrow ? (
            <AppText variant="caption" maxFontSizeMultiplier={1.4}>
              {eyebrow}
            </AppText>
          ) : null}
          {onTitlePress ? (
            <Touchable
              aria-label={title}
              hitSlop={spacing.sm}
              onPress={onTitlePress}
              style={styles.row}
            >
              {titleText}
              <Icon name="chevron-down" size={24} />
            </Touchable>
          ) : (
            titleText
          )}
        </View>
        {actions}
      </View>
      {toolbar}
    </>
  );
  return (
    <ScreenFrame header={header} bottomInset={isTablet ? insets.bottom : 0} {...contentProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
  title: { flexShrink: 1 },
});
