import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, TextButton, type Action } from "@/components/ui";
import { spacing } from "@/constants/theme";

/** A question with the link that answers it. */
export function LinkPrompt({
  question,
  action,
}: {
  question: string;
  action: Action;
}): ReactElement {
  return (
    <View style={styles.prompt}>
      <AppText color="textSecondary" align="center" style={styles.question}>
        {question}
      </AppText>
      <TextButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
  question: { flexShrink: 1, fontSize: 14 },
});
