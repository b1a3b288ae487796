import type { ReactElement } from "react";

import { Banner } from "@/components/ui";
import { useManagerName } from "@/hooks/team/use-manager-name";
import { useTeam } from "@/hooks/team/use-team";
import type { Member } from "@/types/entities";
import { formatCount } from "@/utils/formatters";
import { listDirectReports } from "@/utils/team";

/** Says where the direct reports go when `manager` is demoted or deactivated. */
export function DirectReportsBanner({ manager }: { manager: Member }): ReactElement | null {
  const reportCount = listDirectReports(useTeam().members, manager.id).length;
  const successorName = useManagerName(manager.managerId);
  if (reportCount === 0) return null;
  const outcome = successorName ? `move to ${successorName}` : "have no manager";
  return (
    <Banner
      tone="warning"
      icon="account-switch-outline"
      message={`${formatCount(reportCount, "direct report")} will ${outcome}.`}
    />
  );
}
