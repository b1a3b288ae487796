import { createContext, use, useSyncExternalStore } from "react";

import type { Outbox } from "@/services/outbox/outbox";
import type { Workspace } from "@/services/workspace";
import type { Company, Member } from "@/types/entities";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error("useWorkspace requires a WorkspaceProvider");
  return workspace;
}

export function useOutbox(): Outbox {
  return useWorkspace().outbox;
}

export function useCurrentMember(): Member {
  const workspace = useWorkspace();
  return useSyncExternalStore(
    (listener) => workspace.records.subscribe("members", listener),
    () => workspace.getMember(),
  );
}

export function useCompany(): Company {
  const workspace = useWorkspace();
  return useSyncExternalStore(
    (listener) => workspace.records.subscribe("companies", listener),
    () => workspace.getCompany(),
  );
}
