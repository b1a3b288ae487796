import { useState } from "react";

export interface Selection<Item> {
  isActive: boolean;
  selectedItems: readonly Item[];
  isSelected(item: Item): boolean;
  toggle(item: Item): void;
  selectAll(): void;
  /** Enters selection mode, or empties the selection. */
  selectNone(): void;
  stop(): void;
}

/** The selection mode of a list. An item that leaves `items` leaves the selection. */
export function useSelection<Item extends { id: string }>(items: readonly Item[]): Selection<Item> {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  function isSelected({ id }: Item): boolean {
    return selectedIds?.has(id) ?? false;
  }

  function toggle({ id }: Item): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  // Items that were decided together leave the list, which ends selection mode.
  const selectedItems = items.filter(isSelected);
  if (selectedIds && selectedIds.size > 0 && selectedItems.length === 0) setSelectedIds(null);

  return {
    isActive: selectedIds !== null && items.length > 0,
    selectedItems,
    isSelected,
    toggle,
    selectAll: () => setSelectedIds(new Set(items.map(({ id }) => id))),
    selectNone: () => setSelectedIds(new Set()),
    stop: () => setSelectedIds(null),
  };
}
