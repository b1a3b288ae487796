import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoGrid } from "@/components/photos";
import { AppText, Avatar } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import type { Schemas } from "@/types/entities";

interface CommentRowProps {
  comment: Schemas["TaskComment"];
  isUnsent: boolean;
}

export function CommentRow({ comment, isUnsent }: CommentRowProps): ReactElement {
  const isMine = useCurrentMember().id === comment.by;
  const { formatDateTime } = useFormatters();
  return (
    <View style={styles.row}>
      <Avatar name={comment.byName} size={36} tone={isMine ? "accent" : undefined} />
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="rowTitle" style={styles.name}>
            {isMine ? "You" : comment.byName}
          </AppText>
          <AppText variant="caption" color={isUnsent ? "warning" : undefined}>
            {isUnsent ? "Waiting to send" : formatDateTime(comment.at)}
          </AppText>
        </View>
        {comment.text !== "" && <AppText selectable>{comment.text}</AppText>}
        {comment.photoUrls.length > 0 && <PhotoGrid urls={comment.photoUrls} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: spacing.xs },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
