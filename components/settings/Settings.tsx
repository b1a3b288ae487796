import { router } from "expo-router";
import type { ReactElement } from "react";

import { SyncBanner } from "@/components/sync/SyncBanner";
import { InviteCodeCard } from "@/components/team/InviteCodeCard";
import { ListRow, RowGroup, SectionHeader, StackScreen } from "@/components/ui";
import { TRAVEL_MODE_LABELS } from "@/constants/travel-modes";
import { useRecords } from "@/hooks/records/use-records";
import { useCompany } from "@/hooks/session/use-workspace";
import { formatCount } from "@/utils/formatters";

import { ReplaceCodeRow } from "./ReplaceCodeRow";

export function Settings(): ReactElement {
  const { name, currency, timezone, inviteCode, mileageRates } = useCompany();
  const territoryCount = useRecords("territories").records.length;
  const ratedModes = mileageRates.map(({ mode }) => TRAVEL_MODE_LABELS[mode]).join(", ");
  return (
    <StackScreen title="Settings" subtitle={name}>
      <SyncBanner />
      <RowGroup>
        <ListRow
          title="Company details"
          subtitle={`${timezone.replaceAll("_", " ")} · ${currency}`}
          icon="domain"
          onPress={() => router.push("/settings/company")}
        />
        <ListRow
          title="Territories"
          subtitle={
            territoryCount > 0
              ? formatCount(territoryCount, "territory", "territories")
              : "Which reps see which clients"
          }
          icon="map-outline"
          onPress={() => router.push("/territories")}
        />
        <ListRow
          title="Mileage rates"
          subtitle={ratedModes || "What you pay per kilometre"}
          icon="speedometer"
          onPress={() => router.push("/settings/mileage")}
        />
      </RowGroup>
      <SectionHeader title="Joining the company" />
      {inviteCode !== null && <InviteCodeCard inviteCode={inviteCode} />}
      <RowGroup>
        <ReplaceCodeRow />
      </RowGroup>
    </StackScreen>
  );
}
