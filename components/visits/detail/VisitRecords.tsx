import { Fragment, type ReactElement } from "react";

import { Banner, RowGroup } from "@/components/ui";
import type { RecordSource } from "@/hooks/records/use-record-list";
import type { TeamRecordsResult } from "@/hooks/records/use-team-records";
import type { BaseRecord } from "@/types/entities";

/** The props of each section that lists one kind of a visit's records. */
export interface VisitSectionProps {
  visitId: string;
  source: RecordSource;
}

interface VisitRecordsProps<Item> {
  list: TeamRecordsResult<Item>;
  /** Names the records in the error message, such as "orders". */
  name: string;
  renderRow: (record: Item) => ReactElement;
}

/** The records of one kind that were made at a visit. Renders nothing while there are none. */
export function VisitRecords<Item extends BaseRecord>({
  list: { records, error, refresh },
  name,
  renderRow,
}: VisitRecordsProps<Item>): ReactElement | null {
  if (error) {
    const action = { label: "Retry", onPress: () => void refresh() };
    return (
      <Banner tone="warning" message={`Couldn't load this visit's ${name}.`} action={action} />
    );
  }
  if (records.length === 0) return null;
  return (
    <RowGroup>
      {records.map((record) => (
        <Fragment key={record.id}>{renderRow(record)}</Fragment>
      ))}
    </RowGroup>
  );
}
