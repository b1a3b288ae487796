import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, ConfirmSheet, ListRow } from "@/components/ui";
import type { OutboxItem } from "@/services/outbox/outbox-item";
import { joinCaption } from "@/utils/caption";

interface DiscardSheetProps {
  item: OutboxItem;
  /** The items that are discarded with `item`. */
  dependents: readonly OutboxItem[];
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet({
  item,
  dependents,
  onConfirm,
  onClose,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title="Discard this record?"
      subtitle={joinCaption([item.label.title, item.label.detail])}
      message="It will be removed from this phone and never sent. You can't undo this."
      confirmLabel={dependents.length > 0 ? `Discard all ${dependents.length + 1}` : "Discard"}
      cancelLabel="Keep it"
      isDestructive
      onConfirm={onConfirm}
    >
      {dependents.length > 0 && (
        <View>
          <AppText variant="label" color="danger">
            These depend on it and will be discarded too:
          </AppText>
          {dependents.map(({ id, label }) => (
            <ListRow
              key={id}
              title={label.title}
              subtitle={label.detail}
              icon="link-variant"
              tone="danger"
            />
          ))}
        </View>
      )}
    </ConfirmSheet>
  );
}
