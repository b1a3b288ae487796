import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { ListRow, RowGroup } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/roles";
import { useRecords } from "@/hooks/records/use-records";
import { useManagerName } from "@/hooks/team/use-manager-name";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import type { Member } from "@/types/entities";
import { isUnassignedRep } from "@/utils/team";

import { ManagerSheet } from "./ManagerSheet";
import { MemberTerritorySheet } from "./MemberTerritorySheet";
import { RoleSheet } from "./RoleSheet";

interface AssignmentRowsProps {
  member: Member;
  isRoleEditable: boolean;
}

export function AssignmentRows({ member, isRoleEditable }: AssignmentRowsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<"role" | "territory" | "manager" | null>(null);
  const hasTerritories = useRecords("territories").records.length > 0;
  const territoryName = useTerritoryName(member.territoryId);
  const managerName = useManagerName(member.managerId);
  const sheetProps = { member, onClose: () => setOpenSheet(null) };
  return (
    <>
      <RowGroup>
        <ListRow
          title="Role"
          subtitle={ROLE_LABELS[member.role]}
          icon="badge-account-outline"
          onPress={isRoleEditable ? () => setOpenSheet("role") : undefined}
        />
        <ListRow
          title="Territory"
          subtitle={territoryName ?? "None. Sees every client"}
          icon="map-outline"
          onPress={() => (hasTerritories ? setOpenSheet("territory") : router.push("/territories"))}
        />
        <ListRow
          title="Reports to"
          subtitle={managerName ?? "Nobody. Only admins see their work"}
          icon={isUnassignedRep(member) ? "account-alert-outline" : "account-tie-outline"}
          tone={isUnassignedRep(member) ? "warning" : "accent"}
          onPress={() => setOpenSheet("manager")}
        />
      </RowGroup>
      {openSheet === "role" && <RoleSheet {...sheetProps} />}
      {openSheet === "territory" && <MemberTerritorySheet {...sheetProps} />}
      {openSheet === "manager" && <ManagerSheet {...sheetProps} />}
    </>
  );
}
