import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import {
  DataList,
  EmptyState,
  FilterChips,
  FloatingButton,
  IconButton,
  SearchField,
  StackScreen,
} from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";
import { useTeam } from "@/hooks/team/use-team";
import { describeError } from "@/services/api/error-messages";
import { formatCount } from "@/utils/formatters";
import { groupTeamEntries, searchTeamEntries, type TeamFilter } from "@/utils/team-directory";

import { InvitationRow } from "./InvitationRow";
import { MemberRow } from "./MemberRow";
import { UnassignedRepsBanner } from "./UnassignedRepsBanner";

const FILTERS: Record<TeamFilter, { label: string; emptyTitle: string }> = {
  everyone: { label: "Everyone", emptyTitle: "It's just you so far" },
  unassigned: { label: "No manager", emptyTitle: "Every rep has a manager" },
  invited: { label: "Invited", emptyTitle: "No pending invitations" },
  deactivated: { label: "Deactivated", emptyTitle: "Nobody is deactivated" },
};

function openInvitationForm(): void {
  router.push("/team/invite");
}

export function TeamDirectory(): ReactElement {
  const params = useLocalSearchParams<{ filter?: string }>();
  const [filter, setFilter] = useState<TeamFilter>(
    params.filter === "unassigned" ? "unassigned" : "everyone",
  );
  const [query, setQuery] = useState("");
  const { members, activeMembers, isLoading, error, refresh } = useTeam();
  const invitations = useRecords("invitations").records;
  const groups = useMemo(() => groupTeamEntries(members, invitations), [members, invitations]);
  const isAlone = members.length === 1 && invitations.length === 0;
  const invitedText = invitations.length > 0 ? ` · ${invitations.length} invited` : "";
  const searchText = query.trim();
  const filterOptions = (Object.keys(FILTERS) as TeamFilter[])
    .filter((value) => value === filter || groups[value].length > 0)
    .map((value) => ({ value, label: `${FILTERS[value].label} ${groups[value].length}` }));

  function clearFilters(): void {
    setQuery("");
    setFilter("everyone");
  }

  const toolbar = (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search by name or email" />
      {filterOptions.length > 1 && (
        <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
      )}
    </>
  );
  return (
    <StackScreen
      title="Team"
      subtitle={
        isLoading || error ? undefined : formatCount(activeMembers.length, "member") + invitedText
      }
      isScrollable={false}
      actions={
        <IconButton
          icon="map-outline"
          label="Territories"
          onPress={() => router.push("/territories")}
        />
      }
      toolbar={!isAlone && toolbar}
      floatingAction={!isAlone && <FloatingButton label="Invite" onPress={openInvitationForm} />}
    >
      <DataList
        items={searchTeamEntries(groups[filter], query)}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => entry.section}
        renderItem={(entry) =>
          "member" in entry ? (
            <MemberRow key={entry.id} member={entry.member} />
          ) : (
            <InvitationRow key={entry.id} invitation={entry.invitation} />
          )
        }
        scrollResetKey={`${filter} ${query}`}
        header={
          <>
            <SyncBanner />
            {filter === "everyone" && !searchText && (
              <UnassignedRepsBanner onPress={() => setFilter("unassigned")} />
            )}
          </>
        }
        footer={
          isAlone && (
            <EmptyState
              icon="account-plus-outline"
              title={FILTERS.everyone.emptyTitle}
              message="Invite your reps and managers by email, or share the invite code."
              action={{ label: "Invite someone", onPress: openInvitationForm }}
            />
          )
        }
        isLoading={isLoading}
        errorTitle="Couldn't load your team"
        errorMessage={error ? describeError(error) : null}
        onRefresh={refresh}
        noMatch={
          searchText
            ? { message: `Nobody in this list matches “${searchText}”.`, onClear: clearFilters }
            : undefined
        }
        empty={{
          icon: "account-check-outline",
          tone: "success",
          title: FILTERS[filter].emptyTitle,
          action: { label: "Show everyone", onPress: clearFilters },
        }}
      />
    </StackScreen>
  );
}
