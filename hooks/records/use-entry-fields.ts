import { useCurrentMember, useOutbox } from "@/hooks/session/use-workspace";

interface EntryFields {
  memberId: string;
  enteredAt: string;
  /** Equals `enteredAt` until the server has answered. */
  receivedAt: string;
}

/** Returns a function that gives the owner and the times of a record that is entered now. */
export function useEntryFields(): () => EntryFields {
  const outbox = useOutbox();
  const member = useCurrentMember();
  return () => {
    const enteredAt = outbox.getEntryTime();
    return { memberId: member.id, enteredAt, receivedAt: enteredAt };
  };
}
