import type { ReactElement } from "react";

import { TabBadge } from "@/components/navigation/TabBadge";

import { useApprovalSections } from "./sections";

export function ApprovalsBadge(): ReactElement {
  const count = useApprovalSections().reduce((total, section) => total + (section.count ?? 0), 0);
  return <TabBadge count={count} label={`${count} waiting`} />;
}
