import type { ReactElement } from "react";

import { MemberFilterChip } from "@/components/team/MemberFilterChip";
import { ChipRow, SelectChip } from "@/components/ui";
import { useTerritoryOptions } from "@/hooks/territories/use-territory-options";
import type { ReportFilters } from "@/utils/report-filters";

import { PeriodChip } from "./PeriodChip";

const ALL_TERRITORIES = { value: "", label: "All territories" };

interface ReportFilterChipsProps {
  filters: ReportFilters;
  onChange: (filters: ReportFilters) => void;
}

export function ReportFilterChips({ filters, onChange }: ReportFilterChipsProps): ReactElement {
  const territoryOptions = useTerritoryOptions();
  return (
    <ChipRow>
      <PeriodChip filters={filters} onChange={onChange} />
      <MemberFilterChip
        hasIcon={false}
        memberId={filters.memberId ?? null}
        onChange={(memberId) => onChange({ ...filters, memberId: memberId ?? undefined })}
      />
      {territoryOptions.length > 0 && (
        <SelectChip
          title="Territory"
          options={[ALL_TERRITORIES, ...territoryOptions]}
          value={filters.territoryId ?? ALL_TERRITORIES.value}
          onChange={(value) => onChange({ ...filters, territoryId: value || undefined })}
        />
      )}
    </ChipRow>
  );
}
