import { useState, type ReactElement } from "react";

import { EraseMemberSheet } from "@/components/data-deletion/EraseMemberSheet";
import { Button } from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";
import { useMemberActions } from "@/hooks/team/use-member-actions";
import type { Member } from "@/types/entities";

import { DeactivateSheet } from "./DeactivateSheet";
import { ReactivateSheet } from "./ReactivateSheet";

type SheetName = "deactivate" | "reactivate" | "erase";

export function MemberAccessButtons({ member }: { member: Member }): ReactElement {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { eraseMember } = useMemberActions(member.id);
  const sheetProps = { member, onClose: () => setOpenSheet(null) };

  /** The erased member leaves the phone's store, so their screen closes. */
  async function eraseAndGoBack(): Promise<void> {
    await eraseMember();
    goBack();
  }

  return (
    <>
      {member.active ? (
        <Button
          label="Deactivate member"
          icon="account-off-outline"
          variant="secondary"
          onPress={() => setOpenSheet("deactivate")}
        />
      ) : (
        <>
          <Button
            label="Reactivate member"
            icon="account-check-outline"
            onPress={() => setOpenSheet("reactivate")}
          />
          <Button
            label="Delete their data"
            icon="trash-can-outline"
            variant="secondary"
            onPress={() => setOpenSheet("erase")}
          />
        </>
      )}
      {openSheet === "deactivate" && <DeactivateSheet {...sheetProps} />}
      {openSheet === "reactivate" && <ReactivateSheet {...sheetProps} />}
      {openSheet === "erase" && <EraseMemberSheet {...sheetProps} onErase={eraseAndGoBack} />}
    </>
  );
}
