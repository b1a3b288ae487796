import { useSaveFeedback } from "@/hooks/feedback/use-save-feedback";
import { useEntryFields } from "@/hooks/records/use-entry-fields";
import { type ReadState, useRecords } from "@/hooks/records/use-records";
import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";
import { useOnlineWrite } from "@/hooks/sync/use-online-write";
import { useAdapters } from "@/hooks/use-app-services";
import type { DeletionRequest } from "@/types/entities";
import { compareNewestRequestFirst } from "@/utils/data-deletion";

interface DeletionRequestActions {
  /** Confirms itself or shows its failure, and resolves to whether it was saved. */
  createRequest(reason: string): Promise<boolean>;
  withdrawRequest(request: DeletionRequest): Promise<void>;
}

/** The current member's latest request, if any. */
export function useOwnDeletionRequest(): ReadState & { request: DeletionRequest | undefined } {
  const member = useCurrentMember();
  const { records, isLoading, error, refresh } = useRecords("deletion-requests");
  const [request] = records
    .filter(({ memberId }) => memberId === member.id)
    .sort(compareNewestRequestFirst);
  return { request, isLoading, error, refresh };
}

export function useDeletionRequestActions(): DeletionRequestActions {
  const outbox = useOutbox();
  const member = useCurrentMember();
  const getEntryFields = useEntryFields();
  const writeOnline = useOnlineWrite();
  const { createUuid } = useAdapters();
  const reportSave = useSaveFeedback();

  function createRequest(reason: string): Promise<boolean> {
    const payload = { id: createUuid(), reason };
    const entryFields = getEntryFields();
    const { enteredAt } = entryFields;
    const write = outbox.create({
      entity: "deletion-requests",
      label: { title: "Data deletion request", detail: member.name },
      enteredAt,
      payload,
      record: {
        ...payload,
        ...entryFields,
        status: "pending",
        refusalReason: null,
        createdAt: enteredAt,
        decidedAt: null,
        isErasing: false,
      },
    });
    return reportSave(write, "Request saved");
  }

  /** A sent request is withdrawn online, or an admin could still complete it afterwards. */
  async function withdrawRequest(request: DeletionRequest): Promise<void> {
    if (request.revision === 0) {
      const label = { title: "Withdrawn deletion request", detail: member.name };
      return outbox.delete({ entity: "deletion-requests", label, record: request });
    }
    const params = { path: { id: request.id } };
    await writeOnline((api) => api.DELETE("/deletion-requests/{id}", { params }));
  }

  return { createRequest, withdrawRequest };
}
