import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { ReadState } from "@/hooks/records/use-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import { useApi, useAppServices } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import { pickNewerPosition, type LivePosition } from "@/utils/live-team";

interface LivePositions extends ReadState {
  positions: readonly LivePosition[];
  /** When the server was last heard from, if it cannot be reached now. */
  staleSince: number | null;
}

interface PushedPositions {
  byAttendanceId: ReadonlyMap<string, LivePosition>;
  receivedAt: number;
}

function usePushedPositions(): PushedPositions {
  const { events } = useWorkspace();
  const { clock } = useAppServices();
  const [pushed, setPushed] = useState<PushedPositions>({
    byAttendanceId: new Map(),
    receivedAt: 0,
  });

  useEffect(
    () =>
      events.subscribe((event) => {
        const positions = event.type === "positions" ? event.positions : [];
        const receivedAt = clock.now();
        setPushed((previous) => {
          const byAttendanceId = new Map(previous.byAttendanceId);
          for (const position of positions) {
            const current = byAttendanceId.get(position.attendanceId);
            byAttendanceId.set(position.attendanceId, pickNewerPosition(current, position));
          }
          return { byAttendanceId, receivedAt };
        });
      }),
    [events, clock],
  );
  return pushed;
}

/**
 * The positions of the checked-in members in scope. The query says who is on duty, and the
 * WebSocket moves them. While the socket is down, the workspace polls the query.
 */
export function useLivePositions(): LivePositions {
  const api = useApi();
  const { clock } = useAppServices();
  const isOnline = useIsOnline();
  const pushed = usePushedPositions();
  const { data, isPending, isError, error, refetch } = useQuery({
    queryKey: ["live-positions"],
    queryFn: async () => {
      const { items } = await readData(api.GET("/live-positions"));
      return { items, fetchedAt: clock.now() };
    },
    meta: { entities: ["attendance", "members"] },
  });

  const positions = (data?.items ?? []).map((position) =>
    pickNewerPosition(pushed.byAttendanceId.get(position.attendanceId), position),
  );
  const isStale = data !== undefined && (isError || !isOnline);
  return {
    positions,
    staleSince: isStale ? Math.max(data.fetchedAt, pushed.receivedAt) : null,
    isLoading: isPending,
    error: data ? null : error,
    refresh: refetch,
  };
}
