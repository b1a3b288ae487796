import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button, ButtonRow, Sheet } from "@/components/ui";
import { useToast } from "@/hooks/feedback/use-toast";
import type { Client } from "@/types/entities";
import { formatCount } from "@/utils/formatters";

import { ClientPickerList, type ClientPickerOptions } from "./ClientPickerList";

interface MultiClientPickerProps extends ClientPickerOptions {
  /** The most clients that can be checked. */
  maxCount: number;
  /** Receives the clients in the order in which they were checked. */
  onConfirm: (clients: Client[]) => void;
}

interface MultiClientPickerSheetProps extends MultiClientPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
}

/** Picks several active clients, and closes on confirmation. */
export function MultiClientPickerSheet({
  isOpen,
  onClose,
  title = "Add clients",
  onConfirm,
  ...pickerProps
}: MultiClientPickerSheetProps): ReactElement {
  function confirmClients(clients: Client[]): void {
    Keyboard.dismiss();
    onClose();
    onConfirm(clients);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTall>
      <MultiClientPicker {...pickerProps} onConfirm={confirmClients} />
    </Sheet>
  );
}

function MultiClientPicker({
  maxCount,
  onConfirm,
  ...options
}: MultiClientPickerProps): ReactElement {
  const showToast = useToast();
  const [selected, setSelected] = useState<Client[]>([]);
  const selectedIds = new Set(selected.map(({ id }) => id));

  function toggleClient(client: Client): void {
    if (selectedIds.has(client.id)) setSelected(selected.filter(({ id }) => id !== client.id));
    else if (selected.length < maxCount) setSelected([...selected, client]);
    else showToast(`You can add up to ${formatCount(maxCount, "client")}.`, { tone: "info" });
  }

  function renderFooter(clients: readonly Client[]): ReactElement {
    const unselected = clients.length > maxCount ? [] : clients.filter(isUnselected);
    const canSelectAll = unselected.length > 1 && selected.length + unselected.length <= maxCount;
    return (
      <ButtonRow>
        {canSelectAll && (
          <Button
            label={`Select all ${clients.length}`}
            variant="secondary"
            onPress={() => setSelected([...selected, ...unselected])}
          />
        )}
        <Button
          label={selected.length > 0 ? `Add ${formatCount(selected.length, "client")}` : "Add"}
          isDisabled={selected.length === 0}
          onPress={() => onConfirm(selected)}
        />
      </ButtonRow>
    );
  }

  function isUnselected({ id }: Client): boolean {
    return !selectedIds.has(id);
  }

  return (
    <ClientPickerList
      {...options}
      role="checkbox"
      selectedIds={selectedIds}
      onPress={toggleClient}
      renderFooter={renderFooter}
    />
  );
}
