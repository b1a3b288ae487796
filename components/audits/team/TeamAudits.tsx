import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { ClientSelectChip } from "@/components/clients/ClientSelectChip";
import { TeamFilterChips } from "@/components/team/TeamFilterChips";
import { type EmptyStateProps, SegmentedControl, StackScreen } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useTeamChoices } from "@/hooks/team/use-team-choices";
import type { Period } from "@/utils/periods";

import { AuditList } from "./AuditList";
import { AuditOverview } from "./AuditOverview";

const VIEWS = [
  { value: "overview", label: "Overview" },
  { value: "list", label: "All audits" },
] as const;

const TEMPLATES_ACTION = {
  label: "Audit templates",
  onPress: () => router.push("/audit-templates"),
};

/** With `initialClientId`, it opens on that client's whole history. */
export function TeamAudits({ initialClientId }: { initialClientId?: string }): ReactElement {
  const isAdmin = useCurrentMember().role === "admin";
  const [view, setView] = useState<"overview" | "list">(initialClientId ? "list" : "overview");
  const choicesState = useTeamChoices<{ clientId: string | null; period: Period }>({
    clientId: initialClientId ?? null,
    period: initialClientId ? "all" : "last30Days",
  });
  const { choices, teamFilters, isFiltered, setChoices, clearChoices } = choicesState;
  const empty: EmptyStateProps = isFiltered
    ? {
        icon: "magnify-close",
        tone: "neutral",
        title: "No audit matches these filters",
        action: { label: "Clear filters", onPress: clearChoices },
      }
    : {
        icon: "clipboard-check-outline",
        title: initialClientId ? "No audits by your team" : "No recent audits",
        message: "Reps audit the shelf during a visit, if the client's type has a template.",
        action: isAdmin ? TEMPLATES_ACTION : undefined,
      };
  const Content = view === "overview" ? AuditOverview : AuditList;
  return (
    <StackScreen
      title="Shelf audits"
      isScrollable={false}
      toolbar={
        <>
          <SegmentedControl options={VIEWS} value={view} onChange={setView} />
          <TeamFilterChips state={choicesState}>
            <ClientSelectChip
              clientId={choices.clientId}
              onChange={(clientId) => setChoices({ clientId })}
            />
          </TeamFilterChips>
        </>
      }
    >
      <Content
        filters={{ ...teamFilters, clientId: choices.clientId ?? undefined }}
        empty={empty}
      />
    </StackScreen>
  );
}
