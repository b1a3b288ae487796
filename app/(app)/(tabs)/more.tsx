import type { ReactElement } from "react";

import { AdminPrompts } from "@/components/more/AdminPrompts";
import { DataDeletionRow } from "@/components/more/DataDeletionRow";
import { MemberCard } from "@/components/more/MemberCard";
import { MoreMenu } from "@/components/more/MoreMenu";
import { SignOutRow } from "@/components/more/SignOutRow";
import { SyncRow } from "@/components/more/SyncRow";
import { InviteCodeCard } from "@/components/team/InviteCodeCard";
import { AppText, RowGroup, TabScreen } from "@/components/ui";
import { useCompany } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";

export default function MoreScreen(): ReactElement {
  const company = useCompany();
  const { appVersion } = useAdapters().config;
  return (
    <TabScreen eyebrow={company.name} title="More">
      <MemberCard />
      <AdminPrompts />
      <MoreMenu />
      {company.inviteCode !== null && <InviteCodeCard inviteCode={company.inviteCode} />}
      <RowGroup>
        <SyncRow />
        <DataDeletionRow />
        <SignOutRow />
      </RowGroup>
      <AppText variant="caption" align="center">
        Fieldround {appVersion}
      </AppText>
    </TabScreen>
  );
}
