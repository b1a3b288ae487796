import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { AppText, Avatar, Button, ListRow } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useManagerName } from "@/hooks/team/use-manager-name";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import type { Member } from "@/types/entities";
import { isUnassignedRep } from "@/utils/team";

import { ManagerSheet } from "./ManagerSheet";

interface MemberRowProps {
  member: Member;
  showsManager?: boolean;
}

export function MemberRow({ member, showsManager = true }: MemberRowProps): ReactElement {
  const [isAssigning, setIsAssigning] = useState(false);
  const isCurrentMember = useCurrentMember().id === member.id;
  const territoryName = useTerritoryName(member.territoryId);
  const managerName = useManagerName(member.managerId);
  const isUnassigned = isUnassignedRep(member);
  const assignment = [territoryName, showsManager && managerName && `Reports to ${managerName}`]
    .filter(Boolean)
    .join(" · ");
  return (
    <>
      <ListRow
        title={isCurrentMember ? `${member.name} (you)` : member.name}
        subtitle={(member.active && assignment) || (member.email ?? undefined)}
        leading={
          <Avatar name={member.name} size={40} tone={member.active ? undefined : "neutral"} />
        }
        onPress={() => router.push(`/team/${member.id}`)}
        hasWideAction
        action={
          isUnassigned && (
            <Button
              label="Assign"
              aria-label={`Assign a manager to ${member.name}`}
              variant="tinted"
              size="compact"
              onPress={() => setIsAssigning(true)}
            />
          )
        }
      >
        {isUnassigned && (
          <AppText variant="label" color="warning">
            No manager
          </AppText>
        )}
      </ListRow>
      {isAssigning && <ManagerSheet member={member} onClose={() => setIsAssigning(false)} />}
    </>
  );
}
