import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import type { PickedDocument } from "@/adapters/files";
import { type ImportKind, MAX_IMPORT_FILE_BYTES } from "@/constants/import-kinds";
import { useToast } from "@/hooks/feedback/use-toast";
import { useDocumentUpload } from "@/hooks/files/use-document-upload";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { describeError, describeErrorCode } from "@/services/api/error-messages";
import { toErrorDetails } from "@/services/api/errors";
import {
  assignColumn,
  type ColumnMapping,
  getMapping,
  type ImportReport,
  isMappingOf,
} from "@/utils/import-mapping";

export type ImportStep = "columns" | "review" | "result";

export interface ImportDraft {
  step: ImportStep;
  document: PickedDocument;
  mapping: ColumnMapping;
  /** The latest answer. In the step "columns", it may be for an earlier `mapping`. */
  report: ImportReport;
}

export interface ImportRequest {
  nextStep: ImportStep;
  document: PickedDocument;
  /** Without it, the server matches the columns by their headers. */
  mapping?: ColumnMapping;
}

export interface ImportFlow {
  /** Null until a file has been read. */
  draft: ImportDraft | null;
  pendingRequest: ImportRequest | null;
  uploadProgress: number;
  errorMessage: string | null;
  chooseFile(): Promise<void>;
  setColumn(attribute: string, sourceIndex: number | null): void;
  previewImport(): void;
  commitImport(): void;
  showPreviousStep(): void;
}

function describeFailure(error: unknown, { nextStep }: ImportRequest): string {
  const { code, fields } = toErrorDetails(error);
  if (code === "network_error" && nextStep === "result") {
    return "The connection dropped before the import was confirmed. Try again: nothing is added twice.";
  }
  return (fields.rowNumber ? `Row ${fields.rowNumber}: ` : "") + describeError(error);
}

/** The server keeps nothing between the steps, so each request uploads the file. */
export function useImport(kind: ImportKind): ImportFlow {
  const workspace = useWorkspace();
  const showToast = useToast();
  const { pickSpreadsheet, uploadDocument, progress } = useDocumentUpload();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { mutate, isPending, variables } = useMutation({
    mutationFn({ nextStep, document, mapping }: ImportRequest) {
      const path = nextStep === "result" ? `/imports/${kind}` : `/imports/${kind}/preview`;
      const fields = mapping && { mapping: JSON.stringify(mapping) };
      return uploadDocument<ImportReport>(path, document, fields);
    },
    onMutate: () => setErrorMessage(null),
    onSuccess(report, { nextStep, document }) {
      setDraft({ step: nextStep, document, mapping: getMapping(report), report });
      if (nextStep !== "result") return;
      showToast("Import finished");
      void workspace.synchronize();
    },
    onError: (error, request) => setErrorMessage(describeFailure(error, request)),
    networkMode: "always",
  });

  function changeDraft(nextDraft: ImportDraft | null): void {
    setErrorMessage(null);
    setDraft(nextDraft);
  }

  async function chooseFile(): Promise<void> {
    try {
      const document = await pickSpreadsheet();
      if (!document) return;
      if (document.byteCount > MAX_IMPORT_FILE_BYTES) {
        setErrorMessage(describeErrorCode({ code: "import_file_too_large" }));
      } else {
        mutate({ nextStep: "columns", document });
      }
    } catch {
      setErrorMessage("Couldn't open that file. Save it to this phone, then choose it again.");
    }
  }

  return {
    draft,
    pendingRequest: isPending ? variables : null,
    uploadProgress: progress,
    errorMessage,
    chooseFile,
    setColumn(attribute, sourceIndex) {
      if (!draft) return;
      changeDraft({ ...draft, mapping: assignColumn(draft.mapping, attribute, sourceIndex) });
    },
    previewImport() {
      if (!draft) return;
      if (isMappingOf(draft.report, draft.mapping)) changeDraft({ ...draft, step: "review" });
      else mutate({ nextStep: "review", document: draft.document, mapping: draft.mapping });
    },
    commitImport() {
      if (draft) mutate({ nextStep: "result", document: draft.document, mapping: draft.mapping });
    },
    showPreviousStep() {
      changeDraft(draft?.step === "review" ? { ...draft, step: "columns" } : null);
    },
  };
}
