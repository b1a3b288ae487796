import { type TeamRecordsResult, useTeamRecords } from "@/hooks/records/use-team-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useOnlineWrite } from "@/hooks/sync/use-online-write";
import { useApi } from "@/hooks/use-app-services";
import { readData } from "@/services/api/api-client";
import type { DeletionRequest } from "@/types/entities";
import { compareNewestRequestFirst } from "@/utils/data-deletion";

interface DeletionDecisions {
  completeRequest(): Promise<void>;
  refuseRequest(reason: string): Promise<void>;
}

export function useDeletionQueue(
  status: DeletionRequest["status"],
): TeamRecordsResult<DeletionRequest> {
  const api = useApi();
  return useTeamRecords({
    entity: "deletion-requests",
    filters: { status },
    fetchPage: (cursor) =>
      readData(api.GET("/deletion-requests", { params: { query: { status, cursor } } })),
    matches: (request) => request.status === status,
    compare: compareNewestRequestFirst,
  });
}

/** Both decisions need a connection. */
export function useDeletionDecisions(requestId: string): DeletionDecisions {
  const writeOnline = useOnlineWrite();
  const { teamCache } = useWorkspace();
  const params = { path: { id: requestId } };

  /** Reloads the queue after a failure too, because another admin may have decided first. */
  function reloadAfter(write: Promise<void>): Promise<void> {
    return write.finally(() => void teamCache.invalidate(["deletion-requests"]));
  }

  return {
    completeRequest: () =>
      reloadAfter(writeOnline((api) => api.POST("/deletion-requests/{id}/complete", { params }))),
    refuseRequest: (reason) =>
      reloadAfter(
        writeOnline((api) =>
          api.POST("/deletion-requests/{id}/refuse", { params, body: { reason } }),
        ),
      ),
  };
}
