import type { ReactElement } from "react";

import { VisitAudits } from "@/components/audits/VisitAudits";
import { UnfinishedOrders } from "@/components/orders/UnfinishedOrders";
import { VisitOrders } from "@/components/orders/VisitOrders";
import { VisitPayments } from "@/components/payments/VisitPayments";
import { PhotoGrid } from "@/components/photos";
import { VisitStockCounts } from "@/components/stock-counts/VisitStockCounts";
import { AppText, Card, SectionHeader } from "@/components/ui";
import { getNotesDraftKey } from "@/services/visits/visit-notes";
import type { Client, Visit } from "@/types/entities";

import { ClientHistoryCard } from "./ClientHistoryCard";
import { VisitActions } from "./VisitActions";
import { VisitLocationCard } from "./VisitLocationCard";
import { VisitNotesCard } from "./VisitNotesCard";
import { VisitNotices } from "./VisitNotices";
import { VisitResultCard } from "./VisitResultCard";

interface VisitSectionsProps {
  visit: Visit;
  /** Undefined when the client is not on this phone. */
  client: Client | undefined;
  isOwn: boolean;
}

/** The body of the visit detail screen, in display order. */
export function VisitSections({ visit, client, isOwn }: VisitSectionsProps): ReactElement {
  const canRecordWork = isOwn && visit.startAt !== null;
  const sectionProps = { visitId: visit.id, source: isOwn ? "phone" : "server" } as const;
  return (
    <>
      <VisitLocationCard visit={visit} client={client} />
      <VisitNotices visit={visit} client={client} isOwn={isOwn} />
      <VisitResultCard visit={visit} />
      {canRecordWork && <UnfinishedOrders visit={visit} />}
      {canRecordWork && <VisitActions visit={visit} />}
      {visit.startAt && (
        <>
          <VisitOrders {...sectionProps} />
          <VisitPayments {...sectionProps} />
          <VisitAudits {...sectionProps} />
          {client?.type === "distributor" && <VisitStockCounts {...sectionProps} />}
        </>
      )}
      {client && <ClientHistoryCard visit={visit} client={client} canOrder={canRecordWork} />}
      {canRecordWork && <VisitNotesCard key={getNotesDraftKey(visit)} visit={visit} />}
      {!canRecordWork && visit.notes !== "" && (
        <Card>
          <AppText variant="rowTitle">Notes</AppText>
          <AppText selectable>{visit.notes}</AppText>
        </Card>
      )}
      {visit.photoUrls.length > 0 && (
        <>
          <SectionHeader title="Photos" />
          <PhotoGrid urls={visit.photoUrls} />
        </>
      )}
    </>
  );
}
