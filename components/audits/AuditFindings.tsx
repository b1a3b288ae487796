import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoGrid } from "@/components/photos";
import { AppText, ListRow, RowGroup, SectionHeader, StatusChip } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-company-time";
import type { Audit, AuditLine } from "@/types/entities";
import { formatCount } from "@/utils/formatters";

function LineRow({ line }: { line: AuditLine }): ReactElement {
  const { formatMoney } = useFormatters();
  const { name, inStock, facings, shelfPrice } = line;
  if (!inStock) return <ListRow icon="package-variant-remove" tone="danger" title={name} />;
  return (
    <ListRow
      title={name}
      subtitle={shelfPrice === null ? undefined : `${formatMoney(shelfPrice)} on the shelf`}
      trailing={
        <AppText variant="label" color="textSecondary" isNumeric>
          {formatCount(facings, "facing")}
        </AppText>
      }
    />
  );
}

function LineSection({ title, lines }: { title: string; lines: AuditLine[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {lines.map((line) => (
          <LineRow key={line.productId} line={line} />
        ))}
      </RowGroup>
    </>
  );
}

function AnswerRow({ answer }: { answer: Audit["answers"][number] }): ReactElement {
  const { text, isYes, photoUrl } = answer;
  if (photoUrl) {
    return (
      <ListRow title={text}>
        <View style={styles.photo}>
          <PhotoGrid urls={[photoUrl]} label={text} />
        </View>
      </ListRow>
    );
  }
  if (isYes === null) return <ListRow title={text} trailing={<StatusChip label="Skipped" />} />;
  const chip = <StatusChip label={isYes ? "Yes" : "No"} tone={isYes ? "success" : "danger"} />;
  return <ListRow title={text} trailing={chip} />;
}

/** Reads only the audit's own copy of the products and questions. */
export function AuditFindings({ audit }: { audit: Audit }): ReactElement {
  const { lines, answers, photoUrls } = audit;
  return (
    <>
      <LineSection title="Out of stock" lines={lines.filter(({ inStock }) => !inStock)} />
      <LineSection title="In stock" lines={lines.filter(({ inStock }) => inStock)} />
      {answers.length > 0 && (
        <>
          <SectionHeader title="Questions" />
          <RowGroup>
            {answers.map((answer) => (
              <AnswerRow key={answer.id} answer={answer} />
            ))}
          </RowGroup>
        </>
      )}
      {photoUrls.length > 0 && (
        <>
          <SectionHeader title="Shelf photos" />
          <PhotoGrid urls={photoUrls} tileSize={114} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { marginTop: spacing.xs },
});
