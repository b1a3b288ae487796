import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, FieldError } from "@/components/ui";
import { spacing } from "@/constants/theme";

interface CheckRowProps {
  title: string;
  toggle: ReactNode;
  errorMessage: string | undefined;
  children?: ReactNode;
}

/** A product or a question, with its toggle at the edge where the thumb is. */
export function CheckRow({ title, toggle, errorMessage, children }: CheckRowProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={styles.header}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        {toggle}
      </View>
      {children}
      <FieldError message={errorMessage} align="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  title: { flex: 1, minWidth: "48%" },
});
