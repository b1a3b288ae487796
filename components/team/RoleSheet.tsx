import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { ConfirmSheet, OptionRow } from "@/components/ui";
import { useConfirmedAction } from "@/hooks/feedback/use-confirmed-action";
import { useMemberActions } from "@/hooks/team/use-member-actions";

import { DirectReportsBanner } from "./DirectReportsBanner";
import type { MemberSheetProps } from "./member-sheet-props";
import { ROLE_OPTIONS } from "./role-options";

export function RoleSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const [role, setRole] = useState(member.role);
  const { assignMember } = useMemberActions(member.id);
  const confirmation = useConfirmedAction({
    runAction: () => assignMember({ role }),
    successMessage: "Role saved",
    onClose,
  });
  return (
    <ConfirmSheet
      {...confirmation}
      isOpen
      title={`Role of ${member.name}`}
      message="The new role applies at once."
      confirmLabel="Save role"
    >
      <View role="radiogroup">
        {ROLE_OPTIONS.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            role="radio"
            isSelected={option.value === role}
            onPress={() => setRole(option.value)}
          />
        ))}
      </View>
      {role === "rep" && <DirectReportsBanner manager={member} />}
      {!confirmation.errorMessage && <ConnectionRequiredBanner />}
    </ConfirmSheet>
  );
}
