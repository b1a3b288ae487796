import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import { AppText, Card, FieldError, Icon } from "@/components/ui";
import { fonts, spacing } from "@/constants/theme";
import { MAX_NOTES_LENGTH } from "@/constants/visits";
import { createThemedStyles, useTheme } from "@/hooks/theme/use-theme";
import { useFormatters } from "@/hooks/use-company-time";
import { useVisitNotes } from "@/hooks/visits/use-visit-notes";
import type { Visit } from "@/types/entities";

export function VisitNotesCard({ visit }: { visit: Visit }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { text, isSaved, errorMessage, changeText, submit } = useVisitNotes(visit);
  const limitMessage =
    text.length >= MAX_NOTES_LENGTH
      ? `Notes can hold up to ${formatNumber(MAX_NOTES_LENGTH)} characters.`
      : null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="rowTitle" style={styles.title}>
          Notes
        </AppText>
        {text !== "" && isSaved && (
          <>
            <Icon name="check" size={16} color="textSecondary" />
            <AppText variant="caption">Saved</AppText>
          </>
        )}
      </View>
      <TextInput
        aria-label="Notes"
        multiline
        value={text}
        maxLength={MAX_NOTES_LENGTH}
        placeholder="What should you remember next time?"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={2}
        onChangeText={changeText}
        onBlur={submit}
        style={styles.input}
      />
      <FieldError message={errorMessage ?? limitMessage} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
  input: {
    minHeight: 72,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
