import type { ReactElement } from "react";

import { StackScreen } from "@/components/ui";
import type { ImportKind } from "@/constants/import-kinds";
import { useImport } from "@/hooks/import/use-import";
import { useHardwareBack } from "@/hooks/navigation/use-hardware-back";

import { ColumnsStep } from "./ColumnsStep";
import { FileStep } from "./FileStep";
import { ImportFooter } from "./ImportFooter";
import { ImportProgress } from "./ImportProgress";
import { ReportStep } from "./ReportStep";
import { StepIndicator } from "./StepIndicator";

const STEP_LABELS = ["File", "Columns", "Review"];
const STEP_INDEXES = { columns: 1, review: 2, result: 3 };

export function ImportScreen({ kind }: { kind: ImportKind }): ReactElement {
  const flow = useImport(kind);
  const { draft, pendingRequest } = flow;
  const hasPreviousStep = draft && draft.step !== "result" && !pendingRequest;
  const onBack = hasPreviousStep ? flow.showPreviousStep : undefined;
  useHardwareBack(onBack);

  function renderStep(): ReactElement {
    if (pendingRequest) {
      return <ImportProgress kind={kind} request={pendingRequest} progress={flow.uploadProgress} />;
    }
    if (!draft) return <FileStep kind={kind} />;
    if (draft.step !== "columns") return <ReportStep kind={kind} draft={draft} />;
    return (
      <ColumnsStep
        kind={kind}
        draft={draft}
        onSetColumn={flow.setColumn}
        onChangeFile={flow.chooseFile}
      />
    );
  }

  return (
    <StackScreen
      title={`Import ${kind}`}
      onBack={onBack}
      toolbar={<StepIndicator labels={STEP_LABELS} index={draft ? STEP_INDEXES[draft.step] : 0} />}
      isScrollable={!draft || draft.step === "columns" || pendingRequest !== null}
      footer={!pendingRequest && <ImportFooter kind={kind} flow={flow} />}
    >
      {renderStep()}
    </StackScreen>
  );
}
