import type { ReactElement } from "react";

import { RowGroup, SectionHeader, ValueRow } from "@/components/ui";
import { useRecords } from "@/hooks/records/use-records";
import { useTerritoryName } from "@/hooks/territories/use-territory-name";
import { useCompanyTime, useFormatters } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";

/** The header can cut a longer name on a narrow phone, so the details repeat it. */
const MAX_HEADER_NAME_LENGTH = 30;

export function ClientDetailsSection({ client }: { client: Client }): ReactElement {
  const { formatDate } = useFormatters();
  const addedDate = formatDate(useCompanyTime().getDate(client.enteredAt), "withYear");
  const territoryName = useTerritoryName(client.territoryId);
  const creator = useRecords("members").recordsById.get(client.createdBy ?? "");
  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        {client.name.length > MAX_HEADER_NAME_LENGTH && (
          <ValueRow label="Name" value={client.name} />
        )}
        {client.contactName ? <ValueRow label="Contact person" value={client.contactName} /> : null}
        {client.phone ? <ValueRow label="Phone" value={client.phone} /> : null}
        {client.code ? <ValueRow label="Code" value={client.code} /> : null}
        <ValueRow label="Territory" value={territoryName ?? "None"} />
        <ValueRow label="Added" value={addedDate} />
        {creator && <ValueRow label="Added by" value={creator.name} />}
      </RowGroup>
    </>
  );
}
