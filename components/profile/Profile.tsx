import { router } from "expo-router";
import type { ReactElement } from "react";

import { SignOutRow } from "@/components/more/SignOutRow";
import { SyncBanner } from "@/components/sync/SyncBanner";
import { MemberHero } from "@/components/team/MemberHero";
import { ListRow, RowGroup, StackScreen, ValueRow } from "@/components/ui";
import { useCompany, useCurrentMember } from "@/hooks/session/use-workspace";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import { useAdapters } from "@/hooks/use-app-services";

export function Profile(): ReactElement {
  const member = useCurrentMember();
  const company = useCompany();
  const territoryName = useTerritoryName(member.territoryId);
  const { appVersion } = useAdapters().config;
  return (
    <StackScreen title="Profile">
      <SyncBanner />
      <MemberHero member={member} />
      <RowGroup>
        <ListRow
          title="Name and phone"
          subtitle={member.phone ?? "Add your phone number"}
          icon="account-edit-outline"
          onPress={() => router.push("/profile/edit")}
        />
        <ListRow
          title="Change password"
          subtitle="Signs out your other phones"
          icon="lock-outline"
          onPress={() => router.push("/profile/password")}
        />
        <ListRow
          title="What is collected"
          subtitle="When, and who can see it"
          icon="shield-account-outline"
          onPress={() => router.push("/profile/privacy")}
        />
      </RowGroup>
      <RowGroup>
        <ValueRow label="Company" value={company.name} />
        {territoryName !== undefined && <ValueRow label="Territory" value={territoryName} />}
        <ValueRow label="App version" value={appVersion} />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </StackScreen>
  );
}
