import { createStore, type StoreApi } from "zustand/vanilla";

import type { DocumentPickerAdapter, PrinterAdapter, SharingAdapter } from "@/adapters/files";

import type { FakeFiles } from "./files";

export interface FakeDocument {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPickerAdapter {
  state: StoreApi<{ document: FakeDocument | null }>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** The content as UTF-8, with its byte order mark. For a PDF, this is its HTML. */
  text: string;
}

export interface FakeSharing extends SharingAdapter {
  state: StoreApi<{ files: SharedFile[]; texts: string[] }>;
}

/** Returns `state.document` when it is set, and otherwise asks `chooseDocument`. */
export function createFakeDocumentPicker(
  files: FakeFiles,
  chooseDocument: () => Promise<FakeDocument | null> = async () => null,
): FakeDocumentPicker {
  const state = createStore<{ document: FakeDocument | null }>(() => ({ document: null }));
  return {
    state,
    async pickDocument() {
      const document = state.getState().document ?? (await chooseDocument());
      if (!document) return null;
      const { name, mimeType, content } = document;
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      const uri = await files.createTemporaryFile(name.split(".").pop()!, bytes);
      return { uri, name, mimeType, byteCount: bytes.length };
    },
  };
}

export function createFakeSharing(files: FakeFiles): FakeSharing {
  const state = createStore(() => ({ files: [] as SharedFile[], texts: [] as string[] }));
  return {
    state,
    async shareFile(fileUri, mimeType) {
      const name = decodeURIComponent(fileUri.split("/").pop()!);
      const decoder = new TextDecoder("utf-8", { ignoreBOM: true });
      const text = decoder.decode(await files.readFile(fileUri));
      state.setState((shared) => ({ files: [...shared.files, { name, mimeType, text }] }));
    },
    shareText: async (text) => state.setState(({ texts }) => ({ texts: [...texts, text] })),
  };
}

export function createFakePrinter(files: FakeFiles): PrinterAdapter {
  return { createPdf: (html) => files.createTemporaryFile("pdf", new TextEncoder().encode(html)) };
}
