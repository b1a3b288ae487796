import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";

import { NotificationBell } from "@/components/notifications/NotificationBell";
import { SegmentedControl, TabScreen } from "@/components/ui";

import { type ApprovalSection, useApprovalSections } from "./sections";

interface ApprovalsProps {
  /** Without it, the screen opens on the first section that has something to decide. */
  sectionKey: string | undefined;
  onSectionChange: (key: string) => void;
}

/** It never changes on screen, where a last decision would put another card under the thumb. */
function useDefaultSection(sections: [ApprovalSection, ...ApprovalSection[]]): ApprovalSection {
  const isFocused = useIsFocused();
  const [defaultKey, setDefaultKey] = useState<string | null>(null);
  const current = sections.find(({ key }) => key === defaultKey);
  if (current && (isFocused || current.count !== 0)) return current;

  const next = sections.find(({ count }) => count !== 0) ?? sections[0];
  if (next.count !== null && next !== current) setDefaultKey(next.key);
  return next;
}

export function Approvals({ sectionKey, onSectionChange }: ApprovalsProps): ReactElement {
  const sections = useApprovalSections();
  const defaultSection = useDefaultSection(sections);
  const section = sections.find(({ key }) => key === sectionKey) ?? defaultSection;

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
