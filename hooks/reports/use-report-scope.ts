import { useRecords } from "@/hooks/records/use-records";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import { joinCaption } from "@/utils/caption";
import { type DateRange, getReportRange, type ReportFilters } from "@/utils/report-filters";
import { formatDateRange } from "@/utils/report-text";

/** The query parameters that every report endpoint takes. */
export type ReportQuery = DateRange & { memberId?: string; territoryId?: string };

interface ReportScope {
  query: ReportQuery;
  rangeText: string;
  /** The dates, and the rep and territory if they are chosen. */
  description: string;
}

export function useReportScope(filters: ReportFilters): ReportScope {
  const { memberId, territoryId } = filters;
  const today = useToday();
  const member = useRecords("members").recordsById.get(memberId ?? "");
  const territory = useRecords("territories").recordsById.get(territoryId ?? "");
  const range = getReportRange(filters, today);
  const rangeText = formatDateRange(range, today, useFormatters());
  return {
    query: { ...range, memberId, territoryId },
    rangeText,
    description: joinCaption([rangeText, member?.name, territory?.name]),
  };
}
