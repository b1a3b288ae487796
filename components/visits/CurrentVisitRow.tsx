import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/ui";
import type { VisitStarter } from "@/hooks/visits/use-start-visit";
import type { Coordinates } from "@/utils/distance";
import type { RouteStop } from "@/utils/route-plan";

import { VisitRow } from "./VisitRow";

interface CurrentVisitRowProps {
  stop: RouteStop;
  position: Coordinates | null;
  starter: VisitStarter;
}

/** The visit in progress, or the next one to start. */
export function CurrentVisitRow({ stop, position, starter }: CurrentVisitRowProps): ReactElement {
  const { visit } = stop;
  const action =
    visit.status === "in_progress" ? (
      <Button
        label="Continue"
        aria-label={`Continue visit to ${visit.clientName}`}
        size="compact"
        onPress={() => router.push(`/visits/${visit.id}`)}
      />
    ) : (
      <Button
        label="Start"
        aria-label={`Start visit to ${visit.clientName}`}
        size="compact"
        isLoading={starter.isStarting}
        onPress={() => void starter.start(visit)}
      />
    );
  return <VisitRow stop={stop} position={position} action={action} isHighlighted />;
}
