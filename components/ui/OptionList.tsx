import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState, type ReactElement } from "react";

import { filterByQuery } from "@/utils/search-text";

import { Divider } from "./Divider";
import { EmptyState } from "./EmptyState";
import { OptionRow } from "./OptionRow";
import { SearchField } from "./SearchField";
import type { Option } from "./option";

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  searchPlaceholder?: string;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

interface SelectionProps<Value extends string> {
  role: "radio" | "checkbox";
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
}

/** The searchable, virtualised list of a tall Sheet. */
export function OptionList<Value extends string>({
  options,
  searchPlaceholder = "Search",
  emptyMessage = "Nothing to choose from yet",
  role,
  selectedValues,
  onPress,
}: OptionListProps<Value> & SelectionProps<Value>): ReactElement {
  const [query, setQuery] = useState("");
  const matches = filterByQuery(
    options,
    query,
    ({ label, description = "" }) => `${label} ${description}`,
  );
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={searchPlaceholder} />
      <BottomSheetFlatList
        data={matches}
        extraData={selectedValues}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={role}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => onPress(item.value)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="magnify-close"
            tone="neutral"
            title={options.length === 0 ? emptyMessage : `No matches for “${query.trim()}”`}
          />
        }
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
