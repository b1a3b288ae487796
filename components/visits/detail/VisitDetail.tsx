import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { OfflineRecordBanner } from "@/components/sync/OfflineRecordBanner";
import { Button, StackScreen } from "@/components/ui";
import { EndVisitSheet } from "@/components/visits/EndVisitSheet";
import { StartVisitSheets } from "@/components/visits/StartVisitSheets";
import { VisitStatusChip } from "@/components/visits/VisitStatusChip";
import { CLIENT_TYPES } from "@/constants/clients";
import { goBack } from "@/hooks/navigation/go-back";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useToday } from "@/hooks/use-company-time";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import { useStartVisit } from "@/hooks/visits/use-start-visit";
import type { Client, Visit } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { canStart } from "@/utils/visits";

import { VisitSections } from "./VisitSections";

/** "Retailer · Visit 3 of 8" for the member's own visit, and the member's name for a colleague's. */
function useSubtitle(visit: Visit, client: Client | undefined): string {
  const owner = useRecords("members").recordsById.get(visit.memberId);
  const { dayVisits } = useMyVisits(visit.plannedDate);
  const routeVisits = dayVisits.filter(({ status }) => status !== "cancelled");
  const index = routeVisits.findIndex(({ id }) => id === visit.id);
  const detail = index < 0 ? owner?.name : `Visit ${index + 1} of ${routeVisits.length}`;
  return joinCaption([client && CLIENT_TYPES[client.type].label, detail]);
}

interface VisitDetailProps {
  visit: Visit;
  onRefresh: () => unknown;
}

export function VisitDetail({ visit, onRefresh }: VisitDetailProps): ReactElement {
  const isOwn = useCurrentMember().id === visit.memberId;
  const isToday = useToday() === visit.plannedDate;
  const client = useRecords("clients").recordsById.get(visit.clientId);
  const subtitle = useSubtitle(visit, client);
  const starter = useStartVisit((id) => router.setParams({ id }));
  const [isEnding, setIsEnding] = useState(false);

  function renderMainAction(): ReactElement | undefined {
    if (visit.status === "in_progress") {
      return <Button label="End visit" icon="flag-checkered" onPress={() => setIsEnding(true)} />;
    }
    if (!isToday || !canStart(visit)) return undefined;
    return (
      <Button
        label="Start visit"
        icon="play-outline"
        isLoading={starter.isStarting}
        onPress={() => void starter.start(visit)}
      />
    );
  }

  function handleEnded(): void {
    setIsEnding(false);
    goBack();
  }

  return (
    <StackScreen
      title={visit.clientName}
      subtitle={subtitle}
      status={<VisitStatusChip visit={visit} />}
      footer={isOwn && renderMainAction()}
      onRefresh={onRefresh}
    >
      <OfflineRecordBanner ownerId={visit.memberId} />
      <VisitSections visit={visit} client={client} isOwn={isOwn} />
      <StartVisitSheets starter={starter} />
      {isEnding && (
        <EndVisitSheet visit={visit} onClose={() => setIsEnding(false)} onEnded={handleEnded} />
      )}
    </StackScreen>
  );
}
