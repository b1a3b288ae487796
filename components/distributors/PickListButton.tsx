import { useState, type ReactElement } from "react";

import { Button, MenuSheet } from "@/components/ui";
import { usePickList } from "@/hooks/distributors/use-pick-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import type { Client, Order } from "@/types/entities";

interface PickListButtonProps {
  distributor: Client;
  orders: TeamRecordsResult<Order>;
}

/** Disabled until every page of `orders` is loaded, so that a pick list is never partial. */
export function PickListButton({ distributor, orders }: PickListButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { shareAsPdf, shareAsCsv, isSharing } = usePickList(distributor, orders.records);
  return (
    <>
      <Button
        label="Share pick list"
        icon="share-variant-outline"
        isLoading={isSharing}
        isDisabled={orders.hasMore}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Pick list"
        actions={[
          {
            label: "Share as PDF",
            description: "Totals by product, then each outlet's order",
            icon: "file-document-outline",
            onPress: shareAsPdf,
          },
          {
            label: "Share as CSV",
            description: "For the distributor's own system. Needs a connection",
            icon: "file-delimited-outline",
            onPress: shareAsCsv,
          },
        ]}
      />
    </>
  );
}
