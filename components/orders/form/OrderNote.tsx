import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, Input, ListRow, RowGroup, Sheet } from "@/components/ui";
import { MAX_ORDER_NOTE_LENGTH } from "@/constants/orders";
import type { OrderFormStore } from "@/hooks/orders/order-form-store";
import { useFormatters } from "@/hooks/use-company-time";

interface NoteProps {
  store: OrderFormStore;
}

export function NoteRow({ store, onPress }: NoteProps & { onPress: () => void }): ReactElement {
  const note = useStore(store, (state) => state.note.trim());
  return (
    <RowGroup>
      <ListRow
        icon="note-text-outline"
        tone="neutral"
        title={note ? "Note" : "Add a note"}
        subtitle={note}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function NoteSheet({ store, onClose }: NoteProps & { onClose: () => void }): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Order note"
      subtitle={`Shown on the order's PDF. Up to ${formatNumber(MAX_ORDER_NOTE_LENGTH)} characters.`}
    >
      <NoteInput store={store} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

function NoteInput({ store }: NoteProps): ReactElement {
  return (
    <Input
      aria-label="Note"
      placeholder="Delivery time, entrance, who to ask for"
      value={useStore(store, (state) => state.note)}
      onChangeText={(note) => store.setState({ note })}
      maxLength={MAX_ORDER_NOTE_LENGTH}
      multiline
    />
  );
}
