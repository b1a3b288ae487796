import { useOnlineWrite } from "@/hooks/sync/use-online-write";
import { useAdapters } from "@/hooks/use-app-services";
import type { CreatePayload } from "@/types/entities";

interface InvitationActions {
  sendInvitation(fields: Omit<CreatePayload<"invitations">, "id">): Promise<void>;
  resendInvitation(id: string): Promise<void>;
  revokeInvitation(id: string): Promise<void>;
}

/** All of them need a connection. */
export function useInvitationActions(): InvitationActions {
  const writeOnline = useOnlineWrite();
  const { createUuid } = useAdapters();
  return {
    sendInvitation: (fields) =>
      writeOnline((api) => api.POST("/invitations", { body: { ...fields, id: createUuid() } })),
    resendInvitation: (id) =>
      writeOnline((api) => api.POST("/invitations/{id}/resend", { params: { path: { id } } })),
    revokeInvitation: (id) =>
      writeOnline((api) => api.DELETE("/invitations/{id}", { params: { path: { id } } })),
  };
}
