import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui";
import { useMyVisits } from "@/hooks/visits/use-my-visits";
import { useStartVisit } from "@/hooks/visits/use-start-visit";
import type { Client } from "@/types/entities";

import { StartVisitSheets } from "./StartVisitSheets";

export function StartClientVisitButton({ client }: { client: Client }): ReactElement {
  const { visitInProgress } = useMyVisits();
  // The visit replaces the client screen, so that its end does not lead to Start visit again.
  const starter = useStartVisit((visitId) => router.replace(`/visits/${visitId}`));
  return (
    <>
      {visitInProgress?.clientId === client.id ? (
        <Button
          label="Continue visit"
          icon="arrow-right"
          onPress={() => router.dismissTo(`/visits/${visitInProgress.id}`)}
        />
      ) : (
        <Button
          label="Start visit"
          icon="play-outline"
          isLoading={starter.isStarting}
          onPress={() => void starter.start({ clientId: client.id, clientName: client.name })}
        />
      )}
      <StartVisitSheets starter={starter} />
    </>
  );
}
