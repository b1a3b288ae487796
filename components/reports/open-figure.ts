import { router } from "expo-router";

import type { FigureKey } from "@/constants/report-figures";
import type { ReportFilters } from "@/utils/report-filters";

export function openFigure(figure: FigureKey, filters: ReportFilters): void {
  router.push({ pathname: "/reports/[figure]", params: { figure, ...filters } });
}
