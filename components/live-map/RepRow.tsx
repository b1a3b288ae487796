import type { ReactElement } from "react";

import { MockLocationChip } from "@/components/attendance/MockLocationChip";
import { Avatar, ListRow } from "@/components/ui";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import type { LiveRep } from "@/utils/live-team";

import { PresenceChip } from "./PresenceChip";

interface RepRowProps {
  rep: LiveRep;
  onPress: (memberId: string) => void;
}

export function RepRow({ rep, onPress }: RepRowProps): ReactElement {
  const { member, presence } = rep;
  return (
    <ListRow
      leading={<Avatar name={member.name} size={40} />}
      title={member.name}
      subtitle={useTerritoryName(member.territoryId)}
      trailing={<PresenceChip presence={presence} isCompact />}
      onPress={() => onPress(member.id)}
    >
      {presence?.mocked && <MockLocationChip />}
    </ListRow>
  );
}
