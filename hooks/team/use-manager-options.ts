import { ROLE_LABELS } from "@/constants/roles";
import { listPossibleManagers } from "@/utils/team";

import { useTeam } from "./use-team";

/** The managers to choose from for `memberId`, or for a new member without it. */
export function useManagerOptions(
  memberId?: string,
): { value: string; label: string; description: string }[] {
  return listPossibleManagers(useTeam().members, memberId).map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: ROLE_LABELS[role],
  }));
}
