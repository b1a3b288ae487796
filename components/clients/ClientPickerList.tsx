import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState, type ReactElement } from "react";

import {
  type Action,
  ChipRow,
  Divider,
  EmptyState,
  FailureState,
  FilterChip,
  Icon,
  SearchField,
  SkeletonRows,
  Touchable,
} from "@/components/ui";
import { useClientSearch } from "@/hooks/clients/use-client-search";
import { describeError } from "@/services/api/error-messages";
import type { Client } from "@/types/entities";
import { DEFAULT_CLIENT_FILTERS } from "@/utils/client-search";
import type { Coordinates } from "@/utils/distance";

import { ClientFilterChips } from "./ClientFilterChips";
import { ClientRow } from "./ClientRow";

const SELECTION_ICONS = {
  radio: { selected: "radiobox-marked", unselected: "radiobox-blank" },
  checkbox: { selected: "checkbox-marked", unselected: "checkbox-blank-outline" },
} as const;

export interface ClientPickerOptions {
  /** Lists the nearest first, with distances. See `useKnownPosition`. */
  origin?: Coordinates | null;
  /** Offers only the active clients that pass. */
  isIncluded?: (client: Client) => boolean;
  /** A chip that the user can switch on, such as "Not visited in 30 days". */
  extraFilter?: { label: string; matches: (client: Client) => boolean };
  /** Replaces each row's address. */
  getSubtitle?: (client: Client) => string;
  /** Offered when the list is empty, such as "Add client". */
  emptyAction?: Action;
}

interface ClientPickerListProps extends ClientPickerOptions {
  role: "radio" | "checkbox";
  selectedIds: ReadonlySet<string>;
  onPress: (client: Client) => void;
  /** Renders under the list, and receives the clients that the list shows. */
  renderFooter?: (clients: readonly Client[]) => ReactElement;
}

export function ClientPickerList({
  origin,
  isIncluded,
  extraFilter,
  getSubtitle,
  emptyAction,
  role,
  selectedIds,
  onPress,
  renderFooter,
}: ClientPickerListProps): ReactElement {
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState(DEFAULT_CLIENT_FILTERS);
  const [isExtraFilterOn, setIsExtraFilterOn] = useState(false);
  const search = useClientSearch({ query, filters, origin, isIncluded });
  const clients =
    isExtraFilterOn && extraFilter ? search.clients.filter(extraFilter.matches) : search.clients;

  function clearFilters(): void {
    setQuery("");
    setFilters(DEFAULT_CLIENT_FILTERS);
    setIsExtraFilterOn(false);
  }

  function renderPlaceholder(): ReactElement {
    if (search.isLoading) return <SkeletonRows />;
    if (search.error) {
      return (
        <FailureState
          title="Couldn't load the clients"
          message={describeError(search.error)}
          onRetry={search.refresh}
        />
      );
    }
    if (query === "" && filters === DEFAULT_CLIENT_FILTERS && !isExtraFilterOn) {
      return (
        <EmptyState
          icon="storefront-outline"
          title="No clients to choose from"
          action={emptyAction}
        />
      );
    }
    return (
      <EmptyState
        icon="magnify-close"
        tone="neutral"
        title="No matches"
        action={{ label: "Clear filters", onPress: clearFilters }}
        secondaryAction={emptyAction}
      />
    );
  }

  function renderClient({ item: client }: { item: Client }): ReactElement {
    const isSelected = selectedIds.has(client.id);
    return (
      <Touchable role={role} aria-checked={isSelected} onPress={() => onPress(client)}>
        <ClientRow
          client={client}
          origin={origin}
          subtitle={getSubtitle?.(client)}
          leading={
            <Icon
              name={SELECTION_ICONS[role][isSelected ? "selected" : "unselected"]}
              size={26}
              color={isSelected ? "accent" : "placeholder"}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder="Search clients" />
      <ChipRow>
        {extraFilter && (
          <FilterChip
            label={extraFilter.label}
            isSelected={isExtraFilterOn}
            onPress={() => setIsExtraFilterOn(!isExtraFilterOn)}
          />
        )}
        <ClientFilterChips filters={filters} onChange={setFilters} />
      </ChipRow>
      <BottomSheetFlatList
        data={clients}
        extraData={selectedIds}
        keyExtractor={(client) => client.id}
        renderItem={renderClient}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderPlaceholder()}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
      />
      {renderFooter?.(clients)}
    </>
  );
}
