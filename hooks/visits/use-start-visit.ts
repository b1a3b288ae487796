import { router } from "expo-router";
import { useState } from "react";

import { useCheckIn } from "@/hooks/attendance/use-check-in";
import { useToast } from "@/hooks/feedback/use-toast";
import { type LocationRequest, useLocationRequest } from "@/hooks/location/use-location-request";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";
import { describeError } from "@/services/api/error-messages";
import { readStartContext, type StartTarget, startVisit } from "@/services/visits/start-visit";
import type { Visit } from "@/types/entities";

/** What the user must do first: end `visitInProgress`, or, if there is none, check in. */
interface Prerequisite {
  target: StartTarget;
  visitInProgress?: Visit;
}

/** Pass this object to a `StartVisitSheets` on the same screen. */
export interface VisitStarter {
  start(target: StartTarget): Promise<void>;
  isStarting: boolean;
  prerequisite: Prerequisite | null;
  checkInAndStart(target: StartTarget): Promise<void>;
  cancel(): void;
  checkInRequest: LocationRequest;
  locationRequest: LocationRequest;
}

function openVisit(visitId: string): void {
  router.push(`/visits/${visitId}`);
}

export function useStartVisit(onStarted: (visitId: string) => void = openVisit): VisitStarter {
  const workspace = useWorkspace();
  const { createUuid } = useAdapters();
  const showToast = useToast();
  const { checkIn, isCheckingIn, locationRequest: checkInRequest } = useCheckIn();
  const locationRequest = useLocationRequest();
  const [prerequisite, setPrerequisite] = useState<Prerequisite | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function attemptStart(target: StartTarget): Promise<void> {
    const { visitInProgress, openSession } = await readStartContext(workspace);
    if (visitInProgress || !openSession) return setPrerequisite({ target, visitInProgress });
    const position = await locationRequest.requestPosition();
    if (!position) return;
    setIsSaving(true);
    const visitId = await startVisit(workspace, target, position, createUuid);
    // A prerequisite can lapse while the phone waits for a fix.
    if (visitId === null) return attemptStart(target);
    showToast("Visit started");
    onStarted(visitId);
  }

  async function start(target: StartTarget): Promise<void> {
    setPrerequisite(null);
    await attemptStart(target).catch((error) => showToast(describeError(error), { tone: "error" }));
    setIsSaving(false);
  }

  async function checkInAndStart(target: StartTarget): Promise<void> {
    setPrerequisite(null);
    if (await checkIn()) await start(target);
  }

  return {
    start,
    isStarting: isSaving || isCheckingIn || locationRequest.isLocating,
    prerequisite,
    checkInAndStart,
    cancel: () => setPrerequisite(null),
    checkInRequest,
    locationRequest,
  };
}
