import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FigureDetail } from "@/components/reports/FigureDetail";
import { isFigureKey } from "@/constants/report-figures";
import { reportFiltersSchema } from "@/utils/report-filters";

export default function FigureScreen(): ReactElement {
  const { figure, ...params } = useLocalSearchParams<{ figure: string }>();
  if (!isFigureKey(figure)) return <Redirect href="/reports" />;
  return <FigureDetail figureKey={figure} filters={reportFiltersSchema.parse(params)} />;
}
