import type { ReactElement } from "react";

import { AppText, ListRow } from "@/components/ui";
import { FIGURES, type FigureKey } from "@/constants/report-figures";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { ReportFigures } from "@/types/entities";
import { formatDateRange, formatFigureValue } from "@/utils/report-text";

interface FigureGroupRowProps {
  figureKey: FigureKey;
  group: ReportFigures;
}

/** A figure on one day, or in one week or month. */
export function FigureGroupRow({ figureKey, group }: FigureGroupRowProps): ReactElement {
  const { unit, getValue, describe } = FIGURES[figureKey];
  const formatters = useFormatters();
  return (
    <ListRow
      title={formatDateRange(group, useToday(), formatters)}
      subtitle={describe?.(group, formatters)}
      trailing={
        <AppText variant="rowTitle" isNumeric>
          {formatFigureValue(unit, getValue(group), formatters, "exact")}
        </AppText>
      }
    />
  );
}
