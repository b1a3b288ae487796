import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText, Banner, Button, KeyboardAwareFooter } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { describeFirstError, previewScores } from "@/utils/audit-form";
import { formatScore } from "@/utils/audits";

import type { AuditControl } from "./audit-control";

interface AuditFormFooterProps {
  control: AuditControl;
  submitLabel: string;
  onSubmit: () => void;
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="section" isNumeric maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

export function AuditFormFooter({
  control,
  submitLabel,
  onSubmit,
}: AuditFormFooterProps): ReactElement {
  const { isSubmitted, isSubmitting } = useFormState({ control });
  const [lines, categoryFacings, answers] = useWatch({
    control,
    name: ["lines", "categoryFacings", "answers"],
  });
  const { availabilityPct, shareOfShelfPct } = previewScores(lines, categoryFacings);
  const checkedCount = lines.filter(({ inStock }) => inStock !== null).length;
  const errorMessage =
    isSubmitted && describeFirstError({ lines, categoryFacings, answers, photoUrls: [] });
  const progress = `${checkedCount} of ${lines.length}`;
  return (
    <KeyboardAwareFooter summary={<AppText variant="caption">{progress} checked</AppText>}>
      {errorMessage ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <View style={styles.figures}>
          <Figure label="Checked" value={progress} />
          <Figure label="Availability" value={formatScore(availabilityPct)} />
          <Figure label="Share of shelf" value={formatScore(shareOfShelfPct)} />
        </View>
      )}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
    </KeyboardAwareFooter>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
