import { useCompanyTime, useFormatters } from "@/hooks/use-company-time";
import type { Task } from "@/types/entities";
import { formatDue } from "@/utils/tasks";

export function useDueText(task: Task, nowMs: number): string {
  const companyTime = useCompanyTime();
  return `Due ${formatDue(task.due, companyTime.getDate(nowMs), companyTime, useFormatters())}`;
}
