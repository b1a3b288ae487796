import type { ReactElement } from "react";

import { CheckInSheet } from "@/components/attendance/CheckInSheet";
import { LocationSheet } from "@/components/location/LocationSheet";
import { ConfirmSheet } from "@/components/ui";
import type { VisitStarter } from "@/hooks/visits/use-start-visit";

import { EndVisitSheet } from "./EndVisitSheet";

/** Resolves whatever prevents a start, after which the start continues. */
export function StartVisitSheets({ starter }: { starter: VisitStarter }): ReactElement {
  const { prerequisite } = starter;
  return (
    <>
      {prerequisite?.visitInProgress && (
        <EndVisitSheet
          visit={prerequisite.visitInProgress}
          reason={`This visit is still in progress. End it to start ${prerequisite.target.clientName}.`}
          onClose={starter.cancel}
          onEnded={() => void starter.start(prerequisite.target)}
        />
      )}
      {prerequisite && !prerequisite.visitInProgress && (
        <ConfirmSheet
          isOpen
          onClose={starter.cancel}
          title="Check in first"
          message={`Visits are part of your working day. Check in, and your visit to ${prerequisite.target.clientName} starts right away.`}
          confirmLabel="Check in and start"
          cancelLabel="Not now"
          onConfirm={() => void starter.checkInAndStart(prerequisite.target)}
        />
      )}
      <CheckInSheet request={starter.checkInRequest} />
      <LocationSheet request={starter.locationRequest} reason="A visit records where it starts." />
    </>
  );
}
