import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HeroFigure } from "@/components/today/HeroFigure";
import { AppText, HeroCard } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Expense } from "@/types/entities";
import { calculateMonthTotals } from "@/utils/expenses";

export function MonthTotalsCard({ expenses }: { expenses: readonly Expense[] }): ReactElement {
  const { formatMoney } = useFormatters();
  const totals = calculateMonthTotals(expenses, useToday());
  const claimed = formatMoney(totals.claimed);
  return (
    <HeroCard>
      <View accessible role="group" aria-label={`Claimed this month: ${claimed}`}>
        <AppText variant="caption" color="onHeroSecondary">
          Claimed this month
        </AppText>
        <AppText variant="title" color="onHero" isNumeric>
          {claimed}
        </AppText>
      </View>
      <View style={styles.figures}>
        <HeroFigure label="Approved" value={formatMoney(totals.approved)} />
        <HeroFigure label="Waiting" value={formatMoney(totals.submitted)} />
        <HeroFigure label="Rejected" value={formatMoney(totals.rejected)} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
