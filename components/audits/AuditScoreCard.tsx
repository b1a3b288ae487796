import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, HeroCard, ProgressBar } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useLayout } from "@/hooks/theme/use-layout";
import { type AuditScores, formatScore } from "@/utils/audits";

interface ScoreProps {
  label: string;
  percentage: number | null;
  caption: string;
}

interface AuditScoreCardProps {
  scores: AuditScores;
  availabilityCaption: string;
  shareCaption: string;
}

function Score({ label, percentage, caption }: ScoreProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.score}>
      <AppText variant="label" color="onHeroSecondary">
        {label}
      </AppText>
      <AppText variant="title" color="onHero" isNumeric>
        {formatScore(percentage)}
      </AppText>
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={(percentage ?? 0) / 100} label={label} isOnHero />
      </View>
      <AppText variant="caption" color="onHeroSecondary">
        {caption}
      </AppText>
    </View>
  );
}

export function AuditScoreCard(props: AuditScoreCardProps): ReactElement {
  const { scores, availabilityCaption, shareCaption } = props;
  const { isStacked } = useLayout();
  return (
    <HeroCard style={[styles.card, !isStacked && styles.sideBySide]}>
      <Score
        label="Availability"
        percentage={scores.availabilityPct}
        caption={availabilityCaption}
      />
      <Score label="Share of shelf" percentage={scores.shareOfShelfPct} caption={shareCaption} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  sideBySide: { flexDirection: "row" },
  score: { flex: 1, flexBasis: "auto", minWidth: "45%", gap: 2 },
  bar: { marginVertical: spacing.xs },
});
