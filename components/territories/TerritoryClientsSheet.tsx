import { useCallback, type ReactElement } from "react";

import { MultiClientPickerSheet } from "@/components/clients/MultiClientPickerSheet";
import { useTerritoryActions } from "@/hooks/territories/use-territory-actions";
import type { Client, Territory } from "@/types/entities";

/** Each moved client is one outbox item. A spreadsheet import moves more at once. */
const MAX_CLIENT_COUNT = 100;

interface TerritoryClientsSheetProps {
  territory: Territory;
  onClose: () => void;
}

export function TerritoryClientsSheet({
  territory,
  onClose,
}: TerritoryClientsSheetProps): ReactElement {
  const { moveClients } = useTerritoryActions();
  const isElsewhere = useCallback(
    (client: Client) => client.territoryId !== territory.id,
    [territory.id],
  );
  return (
    <MultiClientPickerSheet
      isOpen
      onClose={onClose}
      title={`Add clients to ${territory.name}`}
      maxCount={MAX_CLIENT_COUNT}
      isIncluded={isElsewhere}
      onConfirm={(clients) => void moveClients(territory, clients)}
    />
  );
}
