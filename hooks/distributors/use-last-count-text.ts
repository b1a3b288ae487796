import { useCompanyTime, useFormatters, useToday } from "@/hooks/use-company-time";
import type { StockLevel } from "@/types/entities";
import { findLastCountTime } from "@/utils/stock";

export function useLastCountText(levels: Iterable<StockLevel>): string {
  const { getDate } = useCompanyTime();
  const { formatDate } = useFormatters();
  const today = useToday();
  const countedAt = findLastCountTime(levels);
  if (countedAt === null) return "Never counted";
  const date = getDate(countedAt);
  return `Last counted ${date === today ? "today" : formatDate(date, "short")}`;
}
