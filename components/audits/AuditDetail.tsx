import { router } from "expo-router";
import type { ReactElement } from "react";

import { openOrderForm } from "@/components/orders/open-order-form";
import { RecordAuthorRow } from "@/components/sync/RecordAuthorRow";
import { UnsentChip } from "@/components/sync/UnsentChip";
import { Banner, Button, IconButton, ListRow, RowGroup, StackScreen } from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";
import { useRecords } from "@/hooks/records/use-records";
import { useCurrentMember } from "@/hooks/session/use-workspace";
import { useRefusal } from "@/hooks/sync/use-refusal";
import { useFormatters, useToday } from "@/hooks/use-company-time";
import type { Audit } from "@/types/entities";
import { countInStock, listUnorderedProductIds, sumFacings } from "@/utils/audits";
import { formatCount } from "@/utils/formatters";

import { AuditFindings } from "./AuditFindings";
import { AuditScoreCard } from "./AuditScoreCard";

function NextStepButton({ audit }: { audit: Audit }): ReactElement {
  const { clientId, visitId } = audit;
  const productIds = listUnorderedProductIds(audit, useRecords("orders").records);
  if (productIds.length === 0) return <Button label="Done" onPress={() => goBack()} />;
  return (
    <Button
      label={`Order ${formatCount(productIds.length, "missing product")}`}
      icon="cart-plus"
      onPress={() =>
        openOrderForm({ clientId, visitId: visitId ?? undefined, productIds: productIds.join() })
      }
    />
  );
}

interface AuditDetailProps {
  audit: Audit;
  onRefresh: () => unknown;
}

export function AuditDetail({ audit, onRefresh }: AuditDetailProps): ReactElement {
  const { id, lines, clientName, categoryFacings } = audit;
  const { formatDate } = useFormatters();
  const isOwn = useCurrentMember().id === audit.memberId;
  const isEditable = useToday() === audit.date && isOwn;
  const client = useRecords("clients").recordsById.get(audit.clientId);
  const refusal = useRefusal(id);
  const openEditForm = (): void => router.push(`/audits/${id}/edit`);
  return (
    <StackScreen
      title="Shelf audit"
      subtitle={`${clientName} · ${formatDate(audit.date, "short")}`}
      actions={
        isEditable && <IconButton icon="pencil-outline" label="Edit audit" onPress={openEditForm} />
      }
      footer={isEditable && <NextStepButton audit={audit} />}
      onRefresh={onRefresh}
    >
      {refusal ? <Banner tone="danger" message={refusal} /> : null}
      <AuditScoreCard
        scores={audit}
        availabilityCaption={`${countInStock(lines)} of ${lines.length} in stock`}
        shareCaption={`${sumFacings(lines)} of ${formatCount(categoryFacings, "facing")}`}
      />
      <UnsentChip id={id} />
      <AuditFindings audit={audit} />
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title={clientName}
          subtitle={client?.address}
          onPress={client && (() => router.push(`/clients/${client.id}`))}
        />
        <RecordAuthorRow label="Audited by" record={audit} />
      </RowGroup>
    </StackScreen>
  );
}
