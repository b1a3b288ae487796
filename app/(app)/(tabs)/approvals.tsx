import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useApprovalSections } from "@/components/approvals/sections";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { SegmentedControl, TabScreen } from "@/components/ui";

export default function ApprovalsScreen(): ReactElement {
  const params = useLocalSearchParams<{ section?: string }>();
  const sections = useApprovalSections();
  const section = sections.find(({ key }) => key === params.section) ?? sections[0];
  return (
    <TabScreen
      title="Approvals"
      eyebrow={section.count ? section.summary : "From your team"}
      actions={<NotificationBell />}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          options={sections.map(({ key, label, count }) => ({
            value: key,
            label: count ? `${label} ${count}` : label,
          }))}
          value={section.key}
          onChange={(key) => router.setParams({ section: key })}
        />
      }
    >
      <section.List />
    </TabScreen>
  );
}
