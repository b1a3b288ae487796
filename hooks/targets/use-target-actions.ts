import { useQueryClient } from "@tanstack/react-query";

import { REPORTS_KEY } from "@/hooks/reports/use-report-data";
import { TARGETS_KEY } from "@/hooks/targets/use-target-results";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { TargetValues } from "@/utils/target-form";

interface TargetActions {
  /** Two null values remove the members' targets. */
  assignTargets: (memberIds: string[], values: TargetValues) => Promise<void>;
  copyTargets: () => Promise<void>;
}

/** These bypass the outbox: a manager's phone does not store the team's targets. */
export function useTargetActions(month: string): TargetActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const reloadResults = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [REPORTS_KEY, TARGETS_KEY] });
  return {
    async assignTargets(memberIds, values) {
      await readData(api.POST("/targets/assign", { body: { month, memberIds, ...values } }));
      await reloadResults();
    },
    async copyTargets() {
      await readData(api.POST("/targets/copy", { body: { month } }));
      await reloadResults();
    },
  };
}
