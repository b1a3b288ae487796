import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Banner, Button, ButtonRow, Card, ListRow } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import { describeErrorCode } from "@/services/api/error-messages";
import { isCorrectable, type OutboxItem } from "@/services/outbox/outbox-item";

interface OutboxItemCardProps {
  item: OutboxItem;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutboxItemCard({ item, onRetry, onDiscard }: OutboxItemCardProps): ReactElement {
  const { formatDateTime } = useFormatters();
  const { title, detail, correctionRoute } = item.label;
  const canCorrect = isCorrectable(item) && correctionRoute !== undefined;
  return (
    <Card aria-label={title} style={styles.card}>
      <ListRow
        title={title}
        subtitle={detail}
        icon={item.isFailed ? "cloud-alert-outline" : "cloud-upload-outline"}
        tone={item.isFailed ? "danger" : "warning"}
      >
        <AppText variant="caption">Saved {formatDateTime(item.enteredAt)}</AppText>
      </ListRow>
      {item.isFailed && (
        <View style={styles.failure}>
          {item.lastError && <Banner tone="danger" message={describeErrorCode(item.lastError)} />}
          {canCorrect && (
            <Button
              label="Correct"
              size="compact"
              onPress={() => router.push(correctionRoute as Href)}
            />
          )}
          <ButtonRow>
            <Button label="Discard" variant="secondary" size="compact" onPress={onDiscard} />
            <Button label="Retry" variant="tinted" size="compact" onPress={onRetry} />
          </ButtonRow>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
  failure: { gap: spacing.sm, paddingBottom: spacing.md },
});
