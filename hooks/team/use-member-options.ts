import { useRecords } from "@/hooks/records/use-records";

import { useTeam } from "./use-team";

interface MemberOption {
  value: string;
  label: string;
  description: string | undefined;
}

/** The team as options for a SelectField or an OptionSheet. */
export function useMemberOptions({ includesInactive = false } = {}): MemberOption[] {
  const { members, activeMembers } = useTeam();
  const territories = useRecords("territories").recordsById;
  return (includesInactive ? members : activeMembers).map(({ id, name, active, territoryId }) => ({
    value: id,
    label: name,
    description: active ? territories.get(territoryId ?? "")?.name : "Deactivated",
  }));
}
