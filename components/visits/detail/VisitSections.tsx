import type { ReactElement } from "react";

import { VisitAudits } from "@/components/audits/VisitAudits";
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
  return (
    <>
      <VisitLocationCard visit={visit} client={client} />
      <VisitNotices visit={visit} client={client} isOwn={isOwn} />
      <VisitResultCard visit={visit} />
      {canRecordWork && <VisitActions visit={visit} />}
      {visit.startAt && <VisitOrders visit={visit} isOwn={isOwn} />}
      {visit.startAt && <VisitPayments visitId={visit.id} isOwn={isOwn} />}
      {visit.startAt && <VisitAudits visitId={visit.id} isOwn={isOwn} />}
      {client?.type === "distributor" && (
        <VisitStockCounts visitId={visit.id} distributor={client} isOwn={isOwn} />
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
