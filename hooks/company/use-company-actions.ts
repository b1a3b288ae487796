import { useOnlineWrite } from "@/hooks/sync/use-online-write";
import { useCompany } from "@/hooks/session/use-workspace";
import type { UpdatePayload } from "@/types/entities";

interface CompanyActions {
  updateCompany(changes: UpdatePayload<"companies">): Promise<void>;
  replaceInviteCode(): Promise<void>;
}

/** An admin's changes to the company that need a connection. */
export function useCompanyActions(): CompanyActions {
  const writeOnline = useOnlineWrite();
  const params = { path: { id: useCompany().id } };
  return {
    updateCompany: (body) => writeOnline((api) => api.PATCH("/companies/{id}", { params, body })),
    replaceInviteCode: () =>
      writeOnline((api) => api.POST("/companies/{id}/invite-code", { params })),
  };
}
