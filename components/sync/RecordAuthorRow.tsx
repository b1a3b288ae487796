import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";

import { LateArrivalNote } from "./LateArrivalNote";

interface RecordAuthorRowProps {
  /** Precedes the member's name, such as "Taken by". */
  label: string;
  record: {
    memberId: string;
    visitId: string | null;
    enteredAt: string;
    receivedAt: string | null;
  };
}

/** Who entered a record, and when. It opens the record's visit, if there is one. */
export function RecordAuthorRow({ label, record }: RecordAuthorRowProps): ReactElement {
  const { visitId, enteredAt, receivedAt } = record;
  const { formatDateTime } = useFormatters();
  const ownerName = useOwnerName(record);
  return (
    <ListRow
      icon="account-outline"
      tone="neutral"
      title={`${label} ${ownerName}`}
      subtitle={`${formatDateTime(enteredAt)}${visitId ? " · during a visit" : ""}`}
      onPress={visitId ? () => router.push(`/visits/${visitId}`) : undefined}
    >
      <LateArrivalNote enteredAt={enteredAt} receivedAt={receivedAt} />
    </ListRow>
  );
}
