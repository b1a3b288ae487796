import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { spacing } from "@/constants/theme";

import { Button } from "./Button";

interface KeyboardAwareFooterProps {
  /** Replaces `children` while the keyboard is open, beside a Done button that closes it. */
  summary: ReactNode;
  children: ReactNode;
}

/** The footer of a DataList with inputs. As one line, it leaves room for rows on a small phone. */
export function KeyboardAwareFooter({ summary, children }: KeyboardAwareFooterProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return <>{children}</>;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>{summary}</View>
      <Button label="Done" variant="tinted" size="compact" onPress={Keyboard.dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  summary: { flex: 1 },
});
