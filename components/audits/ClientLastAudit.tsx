import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppText, ListRow, RowGroup } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useFormatters } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";
import { describeShareOfShelf, findLastAudit, getAvailabilityTone } from "@/utils/audits";

/** A manager opens the client's audits. A rep can open only an audit of their own. */
export function ClientLastAudit({ client }: { client: Client }): ReactElement | null {
  const { formatDate } = useFormatters();
  const isManager = MANAGER_ROLES.includes(useCurrentMember().role);
  const ownAudits = useRecords("audits");
  const productsById = useRecords("products").recordsById;
  const lastAudit = findLastAudit(client, ownAudits.records);
  if (!lastAudit) return null;

  const { id, date, lines, availabilityPct, shareOfShelfPct } = lastAudit;
  const missingNames = lines
    .filter(({ inStock }) => !inStock)
    .flatMap(({ productId }) => productsById.get(productId)?.name ?? []);
  const openAudits = (): void =>
    router.push(isManager ? `/audits?clientId=${client.id}` : `/audits/${id}`);
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-check-outline"
        tone={getAvailabilityTone(availabilityPct)}
        title={`Last audit ${availabilityPct}% in stock`}
        subtitle={`${formatDate(date)} · ${describeShareOfShelf(shareOfShelfPct)}`}
        onPress={isManager || ownAudits.recordsById.has(id) ? openAudits : undefined}
      >
        {missingNames.length > 0 && (
          <AppText variant="caption" numberOfLines={3}>
            Out of stock: {missingNames.join("; ")}
          </AppText>
        )}
      </ListRow>
    </RowGroup>
  );
}
