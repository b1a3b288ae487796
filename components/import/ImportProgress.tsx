import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText, Card, ListRow, ProgressBar } from "@/components/ui";
import type { ImportKind } from "@/constants/import-kinds";
import { spacing } from "@/constants/theme";
import type { ImportRequest } from "@/hooks/import/use-import";
import { useTheme } from "@/hooks/theme/use-theme";

interface ImportProgressProps {
  kind: ImportKind;
  request: ImportRequest;
  /** Of the upload, from 0 to 1. The server's work follows it. */
  progress: number;
}

export function ImportProgress({ kind, request, progress }: ImportProgressProps): ReactElement {
  const { colors } = useTheme();
  const isCommit = request.nextStep === "result";
  const serverStage = isCommit ? `Saving your ${kind}` : "Checking every row";
  const stage = progress < 1 ? `Sending the file, ${Math.floor(progress * 100)}%` : serverStage;
  return (
    <Card>
      <ListRow
        icon="file-table-outline"
        title={request.document.name}
        subtitle={isCommit ? "Keep the app open until this finishes." : "Nothing is saved yet."}
      />
      <ProgressBar progress={progress} label="Upload" />
      <View role="status" style={styles.stage}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText variant="label" isNumeric style={styles.stageText}>
          {stage}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stageText: { flex: 1 },
});
