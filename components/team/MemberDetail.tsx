import type { ReactElement } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { AppText, Banner, DataList, StackScreen } from "@/components/ui";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useTeam } from "@/hooks/team/use-team";
import { useCompanyTime, useFormatters } from "@/hooks/use-company-time";
import type { Member } from "@/types/entities";
import { listDirectReports } from "@/utils/team";

import { AssignmentRows } from "./AssignmentRows";
import { CallButton } from "./CallButton";
import { MemberAccessButtons } from "./MemberAccessButtons";
import { MemberHero } from "./MemberHero";
import { MemberRow } from "./MemberRow";

export function MemberDetail({ member }: { member: Member }): ReactElement {
  const { members, refresh } = useTeam();
  const { formatDate } = useFormatters();
  const { getDate } = useCompanyTime();
  const isCurrentMember = useCurrentMember().id === member.id;

  const header = (
    <>
      <MemberHero member={member} />
      <ConnectionRequiredBanner message="Changes to a member need a connection." />
      {!member.active && (
        <Banner
          tone="neutral"
          icon="account-off-outline"
          message="Deactivated. They can't sign in, and their records stay."
        />
      )}
      <AssignmentRows member={member} isRoleEditable={!isCurrentMember} />
      {isCurrentMember && (
        <AppText variant="caption" align="center">
          Only another admin can change your role or deactivate you, so the company always has an
          admin.
        </AppText>
      )}
      {!isCurrentMember && member.email !== null && <MemberAccessButtons member={member} />}
    </>
  );
  return (
    <StackScreen
      title="Team member"
      subtitle={`Joined ${formatDate(getDate(member.joinedAt), "withYear")}`}
      actions={member.phone && <CallButton name={member.name} phone={member.phone} />}
      isScrollable={false}
    >
      <DataList
        items={listDirectReports(members, member.id)}
        getKey={(report) => report.id}
        getSectionTitle={() => "Direct reports"}
        renderItem={(report) => <MemberRow key={report.id} member={report} showsManager={false} />}
        header={header}
        onRefresh={refresh}
      />
    </StackScreen>
  );
}
