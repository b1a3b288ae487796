import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { Sheet } from "@/components/ui";
import type { Client } from "@/types/entities";

import { ClientPickerList, type ClientPickerOptions } from "./ClientPickerList";

interface ClientPickerSheetProps extends ClientPickerOptions {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  /** The client that is marked as the current choice. */
  clientId?: string | null;
  onSelect: (client: Client) => void;
}

/** Picks one active client and closes. */
export function ClientPickerSheet({
  isOpen,
  onClose,
  title = "Choose a client",
  clientId,
  onSelect,
  ...options
}: ClientPickerSheetProps): ReactElement {
  function selectClient(client: Client): void {
    Keyboard.dismiss();
    onClose();
    onSelect(client);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall>
      <ClientPickerList
        {...options}
        role="radio"
        selectedIds={new Set(clientId ? [clientId] : [])}
        onPress={selectClient}
      />
    </Sheet>
  );
}
