import { useMemo } from "react";

import { useRecords, type ReadState } from "@/hooks/records/use-records";
import type { Territory } from "@/types/entities";
import { compareText } from "@/utils/compare";
import { formatCount } from "@/utils/formatters";

export interface TerritoryUsage {
  territory: Territory;
  /** Such as "3 members · 120 clients". Null when nothing refers to the territory. */
  summary: string | null;
}

type Assignable = { territoryId: string | null };

function summarizeUsage(
  territoryId: string,
  recordsByNoun: Record<string, readonly Assignable[]>,
): string | null {
  const parts = Object.entries(recordsByNoun).flatMap(([noun, records]) => {
    const count = records.filter((record) => record.territoryId === territoryId).length;
    return count > 0 ? [formatCount(count, noun)] : [];
  });
  return parts.join(" · ") || null;
}

/** The territories in order of name. Deactivated members and archived clients count as use. */
export function useTerritoryUsage(): ReadState & { usages: TerritoryUsage[] } {
  const { records: territories, isLoading, error, refresh } = useRecords("territories");
  const { records: clients, isLoading: areClientsLoading } = useRecords("clients");
  const { records: members } = useRecords("members");
  const { records: invitations } = useRecords("invitations");
  const usages = useMemo(() => {
    if (areClientsLoading) return [];
    const recordsByNoun = { member: members, invitation: invitations, client: clients };
    return [...territories]
      .sort((first, second) => compareText(first.name, second.name))
      .map((territory) => ({ territory, summary: summarizeUsage(territory.id, recordsByNoun) }));
  }, [territories, members, invitations, clients, areClientsLoading]);
  return { usages, isLoading: isLoading || areClientsLoading, error, refresh };
}
