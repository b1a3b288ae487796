import type { ReactElement } from "react";

import { InvitationForm } from "@/components/team/InvitationForm";

export default function InviteMemberScreen(): ReactElement {
  return <InvitationForm />;
}
