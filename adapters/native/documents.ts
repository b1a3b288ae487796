import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { DocumentPickerAdapter, PrinterAdapter, SharingAdapter } from "@/adapters/files";

const A4_SIZE_PT = { width: 595, height: 842 };
/** iOS takes page margins from this option, and Android from the document's `@page` rule. */
const PAGE_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

export const nativeDocumentPicker: DocumentPickerAdapter = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const { uri, name, mimeType = "application/octet-stream" } = asset;
    return { uri, name, mimeType, byteCount: new File(uri).size };
  },
};

export const nativeSharing: SharingAdapter = {
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const nativePrinter: PrinterAdapter = {
  createPdf: async (html) =>
    (await printToFileAsync({ html, ...A4_SIZE_PT, margins: PAGE_MARGINS_PT })).uri,
};
