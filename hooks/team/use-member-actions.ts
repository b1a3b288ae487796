import { useOnlineWrite } from "@/hooks/sync/use-online-write";
import type { Member } from "@/types/entities";

export type Assignment = Partial<Pick<Member, "role" | "territoryId" | "managerId">>;

interface MemberActions {
  assignMember(assignment: Assignment): Promise<void>;
  /** Moves schedules, planned visits and open tasks. After a failure it can be repeated. */
  handOverWork(successorId: string): Promise<void>;
  deactivateMember(): Promise<void>;
  reactivateMember(): Promise<void>;
  /** Only for a deactivated member. */
  eraseMember(): Promise<void>;
}

/** An admin's changes to a member. All of them need a connection. */
export function useMemberActions(memberId: string): MemberActions {
  const writeOnline = useOnlineWrite();
  const params = { path: { id: memberId } };
  return {
    assignMember: (body) => writeOnline((api) => api.PATCH("/members/{id}", { params, body })),
    handOverWork: (successorId) =>
      writeOnline(async (api) => {
        const body = { fromMemberId: memberId, toMemberId: successorId };
        await api.POST("/visits/handover", { body });
        await api.POST("/tasks/handover", { body });
      }),
    deactivateMember: () => writeOnline((api) => api.POST("/members/{id}/deactivate", { params })),
    reactivateMember: () => writeOnline((api) => api.POST("/members/{id}/reactivate", { params })),
    eraseMember: () => writeOnline((api) => api.POST("/members/{id}/erase", { params })),
  };
}
