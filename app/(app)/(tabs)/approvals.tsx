import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { Approvals } from "@/components/approvals/Approvals";

export default function ApprovalsScreen(): ReactElement {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return (
    <Approvals sectionKey={section} onSectionChange={(key) => router.setParams({ section: key })} />
  );
}
