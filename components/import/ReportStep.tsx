import type { ReactElement } from "react";

import { AppText, Banner, DataList, ListRow, SectionHeader, StatusChip } from "@/components/ui";
import type { ImportKind } from "@/constants/import-kinds";
import type { ImportDraft } from "@/hooks/import/use-import";
import { countWrittenRows } from "@/utils/import-mapping";
import { describeRefusal, type ImportRefusal } from "@/utils/import-refusals";

import { ReportSummary } from "./ReportSummary";

const MAX_LISTED_NAME_COUNT = 5;

function listNames(names: string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ");
  return hiddenCount > 0 ? `${listedNames} and ${hiddenCount} more` : listedNames;
}

function renderRefusal(refusal: ImportRefusal): ReactElement {
  const { problem, remedy } = describeRefusal(refusal);
  return (
    <ListRow
      title={problem}
      subtitle={remedy}
      trailing={<StatusChip tone="danger" label={`Row ${refusal.rowNumber}`} />}
    />
  );
}

function describeCleanFile(kind: ImportKind, { step, report }: ImportDraft): string {
  if (step === "result") return "Your team's phones get the changes the next time they're online.";
  if (countWrittenRows(report) > 0) return "Nothing is saved until you confirm.";
  return `Your ${kind} already match this file.`;
}

/** The preview before the import, and the result after it. */
export function ReportStep({
  kind,
  draft,
}: {
  kind: ImportKind;
  draft: ImportDraft;
}): ReactElement {
  const { refusals, newReferences } = draft.report;
  const isSaved = draft.step === "result";
  const header = (
    <>
      <ReportSummary kind={kind} draft={draft} />
      {newReferences.map(({ columnLabel, names }) => (
        <Banner
          key={columnLabel}
          message={`${isSaved ? "Added" : "To be added"} to your ${columnLabel.toLowerCase()} list: ${listNames(names)}`}
        />
      ))}
      {refusals.length > 0 && (
        <>
          <SectionHeader title="Refused rows" />
          <AppText variant="caption">
            {isSaved ? "These rows were left out." : "These rows will be left out."} Fix them in
            your file and import it again. Nothing is added twice.
          </AppText>
        </>
      )}
    </>
  );
  return (
    <DataList
      items={refusals}
      getKey={({ rowNumber }) => String(rowNumber)}
      renderItem={renderRefusal}
      header={header}
      empty={{
        icon: "check-all",
        tone: "success",
        title: isSaved ? "All done" : "No problems found",
        message: describeCleanFile(kind, draft),
      }}
    />
  );
}
