import { useState, type ReactElement } from "react";

import {
  AppText,
  Banner,
  ListRow,
  OptionSheet,
  RowGroup,
  SectionHeader,
  TextButton,
  type Option,
} from "@/components/ui";
import type { ImportKind } from "@/constants/import-kinds";
import type { ImportDraft, ImportFlow } from "@/hooks/import/use-import";
import { useFormatters } from "@/hooks/use-company-time";
import { countRows, getSourceColumnName, type ImportReport } from "@/utils/import-mapping";

import { ColumnRow } from "./ColumnRow";

const NO_COLUMN = "none";

interface ColumnsStepProps {
  kind: ImportKind;
  draft: ImportDraft;
  onSetColumn: ImportFlow["setColumn"];
  onChangeFile: () => void;
}

/** Lists the file's columns that have a header or a value. Each option's value is its index. */
function listSourceOptions(report: ImportReport): Option[] {
  return report.sourceColumns.flatMap(({ header, example }, index) =>
    header || example
      ? [{ value: String(index), label: getSourceColumnName(report, index), description: example }]
      : [],
  );
}

export function ColumnsStep({
  kind,
  draft: { document, mapping, report },
  onSetColumn,
  onChangeFile,
}: ColumnsStepProps): ReactElement {
  const { formatQuantity } = useFormatters();
  // The column outlasts `isOpen`, so that the sheet keeps its content while it closes.
  const [picker, setPicker] = useState({ isOpen: false, attribute: "", label: "" });
  const sourceOptions = listSourceOptions(report);
  const mappedValues = Object.values(mapping).map(String);
  const unusedLabels = sourceOptions
    .filter(({ value }) => !mappedValues.includes(value))
    .map(({ label }) => label);
  const missingLabels = report.columns
    .filter(({ attribute, isRequired }) => isRequired && !(attribute in mapping))
    .map(({ label }) => label);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          title={document.name}
          subtitle={formatQuantity(countRows(report), "row")}
          action={<TextButton label="Change" aria-label="Change file" onPress={onChangeFile} />}
        />
      </RowGroup>
      <SectionHeader title="Match the columns" />
      {missingLabels.length > 0 && (
        <Banner
          tone="warning"
          message={`Choose a column for ${missingLabels.join(", ")} to add ${kind}. Otherwise only existing ones are updated.`}
        />
      )}
      <RowGroup>
        {report.columns.map((column) => (
          <ColumnRow
            key={column.attribute}
            column={column}
            source={sourceOptions.find(({ value }) => value === String(mapping[column.attribute]))}
            onPress={() => setPicker({ ...column, isOpen: true })}
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        {unusedLabels.length > 0 && `Left out of the import: ${unusedLabels.join(", ")}. `}
        Details without a column stay as they are.
      </AppText>
      <OptionSheet
        isOpen={picker.isOpen}
        onClose={() => setPicker({ ...picker, isOpen: false })}
        title={`Column for ${picker.label}`}
        options={[...sourceOptions, { value: NO_COLUMN, label: "No column" }]}
        value={String(mapping[picker.attribute] ?? NO_COLUMN)}
        onSelect={(value) =>
          onSetColumn(picker.attribute, value === NO_COLUMN ? null : Number(value))
        }
      />
    </>
  );
}
