import { useStore } from "zustand";

import { useRecords } from "@/hooks/records/use-records";
import { useWorkspace } from "@/hooks/session/use-workspace";
import type { Client } from "@/types/entities";

const NEW_ORDER_KEY_PREFIX = "order/new/";

export function getNewOrderDraftKey(clientId: string): string {
  return NEW_ORDER_KEY_PREFIX + clientId;
}

/** The clients whose new order was left, or interrupted, before it was saved. */
export function useUnfinishedOrderClients(): Client[] {
  const drafts = useStore(useWorkspace().drafts.state, ({ values }) => values);
  const { recordsById } = useRecords("clients");
  return [...drafts.keys()]
    .filter((key) => key.startsWith(NEW_ORDER_KEY_PREFIX))
    .flatMap((key) => recordsById.get(key.slice(NEW_ORDER_KEY_PREFIX.length)) ?? []);
}
