import { useState } from "react";

import type { PickedDocument } from "@/adapters/files";
import { useWorkspace } from "@/hooks/session/use-workspace";
import { useAdapters } from "@/hooks/use-app-services";

/** Android's file providers report a CSV under any of the first four types. */
const SPREADSHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

type DocumentUploader = {
  /** Picks a CSV or XLSX file. Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** Posts `document` as the multipart part `file`, and resolves to the parsed response. */
  uploadDocument<Result>(
    path: string,
    document: PickedDocument,
    fields?: Record<string, string>,
  ): Promise<Result>;
  /** Of the latest upload, from 0 to 1. */
  progress: number;
};

export function useDocumentUpload(): DocumentUploader {
  const { transfer } = useWorkspace();
  const { documentPicker } = useAdapters();
  const [progress, setProgress] = useState(0);
  return {
    pickSpreadsheet: () => documentPicker.pickDocument(SPREADSHEET_MIME_TYPES),
    async uploadDocument(path, { uri, mimeType }, fields) {
      setProgress(0);
      const upload = { fileUri: uri, mimeType, fields, onProgress: setProgress };
      return JSON.parse(await transfer.upload(path, upload));
    },
    progress,
  };
}
