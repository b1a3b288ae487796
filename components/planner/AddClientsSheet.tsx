import type { ReactElement } from "react";

import { MultiClientPickerSheet } from "@/components/clients/MultiClientPickerSheet";
import { useToday } from "@/hooks/use-company-time";
import type { Client } from "@/types/entities";
import { joinCaption } from "@/utils/caption";
import { describeLastVisit, isDueForVisit, RECENT_VISIT_DAYS } from "@/utils/planning";

interface AddClientsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The clients that are on the route already. */
  excludedIds: ReadonlySet<string>;
  maxCount: number;
  onConfirm: (clients: Client[]) => void;
}

/** Picks clients for a route, and shows when each was last visited. */
export function AddClientsSheet({ excludedIds, ...props }: AddClientsSheetProps): ReactElement {
  const today = useToday();
  return (
    <MultiClientPickerSheet
      {...props}
      isIncluded={({ id }) => !excludedIds.has(id)}
      extraFilter={{
        label: `Not visited in ${RECENT_VISIT_DAYS} days`,
        matches: (client) => isDueForVisit(client, today),
      }}
      getSubtitle={(client) => joinCaption([describeLastVisit(client, today), client.address])}
    />
  );
}
