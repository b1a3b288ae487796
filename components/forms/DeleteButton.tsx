import { useState, type ReactElement } from "react";

import { ConfirmSheet, IconButton } from "@/components/ui";
import { goBack } from "@/hooks/navigation/go-back";

interface DeleteButtonProps {
  /** Completes the button's name and the question, such as "draft". */
  noun: string;
  message: string;
  /** Resolves to whether the deletion was saved. */
  onDelete: () => Promise<boolean>;
  /** Runs before the screen closes. */
  onDeleted?: () => void;
}

/** A header button that deletes the screen's record after a confirmation, and goes back. */
export function DeleteButton({
  noun,
  message,
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsOpen(false);
    if (!(await onDelete())) return;
    onDeleted?.();
    goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${noun}`}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Delete this ${noun}?`}
        message={message}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => void confirmDeletion()}
      />
    </>
  );
}
