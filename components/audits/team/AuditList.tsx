import type { ReactElement } from "react";

import { DataList, type EmptyStateProps } from "@/components/ui";
import { type AuditFilters, useAudits } from "@/hooks/audits/use-audits";
import { useListState } from "@/hooks/records/use-list-state";
import { useFormatters } from "@/hooks/use-company-time";

import { AuditRow } from "../AuditRow";

export interface AuditViewProps {
  filters: AuditFilters;
  empty: EmptyStateProps;
}

export function AuditList({ filters, empty }: AuditViewProps): ReactElement {
  const { formatDate } = useFormatters();
  const listState = useListState(useAudits("server", filters));
  return (
    <DataList
      {...listState}
      errorTitle="Couldn't load the audits"
      getKey={({ id }) => id}
      getSectionTitle={({ date }) => formatDate(date)}
      renderItem={(audit) => <AuditRow audit={audit} />}
      scrollResetKey={JSON.stringify(filters)}
      empty={empty}
    />
  );
}
