import type { ReactElement } from "react";

import type { MemberSheetProps } from "@/components/team/member-sheet-props";
import { OffboardingSheet } from "@/components/team/OffboardingSheet";
import { Banner } from "@/components/ui";

interface EraseMemberSheetProps extends MemberSheetProps {
  onErase: () => Promise<void>;
}

export function EraseMemberSheet({
  member,
  onErase,
  onClose,
}: EraseMemberSheetProps): ReactElement {
  return (
    <OffboardingSheet
      member={member}
      onClose={onClose}
      title={`Delete the data of ${member.name}?`}
      message="Their account, attendance, locations, visits, expenses, reports, audits and photos are deleted. Orders, payments and stock counts stay under “Former member”."
      confirmLabel="Delete for good"
      successMessage={`Data of ${member.name} deleted`}
      runAction={onErase}
    >
      <Banner
        tone="danger"
        message="This can't be undone. Unpaid expenses and unsent work on their phone are deleted too."
      />
    </OffboardingSheet>
  );
}
