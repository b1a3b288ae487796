import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText, ListRow } from "@/components/ui";
import { useOwnerName } from "@/hooks/team/use-owner-name";
import { useFormatters } from "@/hooks/use-company-time";

interface ClientRecordRowProps {
  record: { memberId: string; clientId: string; clientName: string; enteredAt: string };
  valueText: string;
}

/** A payment or a shelf audit. It opens its client. */
export function ClientRecordRow({ record, valueText }: ClientRecordRowProps): ReactElement {
  const { formatTime } = useFormatters();
  return (
    <ListRow
      title={record.clientName}
      subtitle={`${useOwnerName(record)} · ${formatTime(record.enteredAt)}`}
      trailing={
        <AppText variant="rowTitle" isNumeric>
          {valueText}
        </AppText>
      }
      onPress={() => router.push(`/clients/${record.clientId}`)}
    />
  );
}
