import type { ReactElement } from "react";

import { SelectChip } from "@/components/ui";
import { CLIENT_TYPE_OPTIONS } from "@/constants/clients";
import { useTerritoryOptions } from "@/hooks/territories/use-territory-options";
import type { ClientFilters } from "@/utils/client-search";

interface ClientFilterChipsProps {
  filters: ClientFilters;
  onChange: (filters: ClientFilters) => void;
}

/** The type and territory filters, for a ChipRow. */
export function ClientFilterChips({ filters, onChange }: ClientFilterChipsProps): ReactElement {
  const territoryOptions = useTerritoryOptions();
  return (
    <>
      <SelectChip<ClientFilters["type"]>
        title="Type"
        options={[{ value: "all", label: "All types" }, ...CLIENT_TYPE_OPTIONS]}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      {territoryOptions.length > 0 && (
        <SelectChip
          title="Territory"
          options={[
            { value: "all", label: "All territories" },
            ...territoryOptions,
            { value: "none", label: "No territory" },
          ]}
          value={filters.territory}
          onChange={(territory) => onChange({ ...filters, territory })}
        />
      )}
    </>
  );
}
