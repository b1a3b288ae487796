import type { ReactElement } from "react";

import { ConnectionRequiredBanner } from "@/components/sync/ConnectionRequiredBanner";
import { Banner, Button, type ButtonProps } from "@/components/ui";
import { IMPORT_KINDS, type ImportKind } from "@/constants/import-kinds";
import type { ImportFlow } from "@/hooks/import/use-import";
import { useIsOnline } from "@/hooks/sync/use-sync-status";
import { useFormatters } from "@/hooks/use-company-time";
import { countWrittenRows } from "@/utils/import-mapping";

import { ImportResultButtons } from "./ImportResultButtons";

export function ImportFooter({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactElement {
  const isOnline = useIsOnline();
  const { formatQuantity } = useFormatters();
  const { draft, errorMessage } = flow;
  const { noun } = IMPORT_KINDS[kind];

  function getMainAction(): ButtonProps {
    if (!draft) return { label: "Choose a file", onPress: flow.chooseFile };
    if (draft.step === "columns") return { label: "Preview import", onPress: flow.previewImport };
    const writtenCount = countWrittenRows(draft.report);
    if (writtenCount === 0) return { label: "Choose another file", onPress: flow.chooseFile };
    return { label: `Import ${formatQuantity(writtenCount, noun)}`, onPress: flow.commitImport };
  }

  if (draft?.step === "result") return <ImportResultButtons kind={kind} />;
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <ConnectionRequiredBanner message="Importing needs a connection." />
      <Button {...getMainAction()} isDisabled={!isOnline} />
    </>
  );
}
