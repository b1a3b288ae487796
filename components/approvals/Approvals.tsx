import { type ReactElement, useState } from "react";

import { NotificationBell } from "@/components/notifications/NotificationBell";
import { SegmentedControl, TabScreen } from "@/components/ui";

import { useApprovalSections } from "./sections";

interface ApprovalsProps {
  /** Without it, the screen opens on the first section that has something to decide. */
  sectionKey: string | undefined;
  onSectionChange: (key: string) => void;
}

export function Approvals({ sectionKey, onSectionChange }: ApprovalsProps): ReactElement {
  const sections = useApprovalSections();
  // It is set once, so that a section's last decision does not put another section under the thumb.
  const [initialKey, setInitialKey] = useState<string | null>(null);
  const firstCandidate = sections.find(({ count }) => count !== 0) ?? sections[0];
  if (initialKey === null && firstCandidate.count !== null) setInitialKey(firstCandidate.key);
  const section = sections.find(({ key }) => key === (sectionKey ?? initialKey)) ?? firstCandidate;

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
          onChange={onSectionChange}
        />
      }
    >
      <section.List />
    </TabScreen>
  );
}
