import type { Adapters } from "@/adapters/types";
import { type FileTransfer, throwStorageError } from "@/services/files/file-transfer";
import { type Html, renderDocument } from "@/utils/html";

const MAX_FILE_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS_PATTERN = /[\s/\\:*?"<>|%#.]+/g;

/** `name` is the document's title and, without its unsafe characters, the file's name. */
export type PdfExport = { name: string; body: Html };

export type CsvExport = { name: string; path: string; onProgress?(progress: number): void };

/** Creates files and hands them to the share sheet. */
export class FileExporter {
  constructor(
    private readonly adapters: Adapters,
    private readonly transfer: FileTransfer,
    private readonly directoryUri: string,
  ) {}

  /** Works offline. */
  async sharePdf({ name, body }: PdfExport): Promise<void> {
    const { files, printer, sharing } = this.adapters;
    const fileUri = this.getFileUri(name, "pdf");
    const printedUri = await printer.createPdf(renderDocument(name, body));
    await files.moveFile(printedUri, fileUri).catch(throwStorageError);
    await sharing.shareFile(fileUri, "application/pdf");
  }

  async shareCsv({ name, path, onProgress }: CsvExport): Promise<void> {
    const fileUri = this.getFileUri(name, "csv");
    await this.transfer.download({ path, fileUri, onProgress });
    await this.adapters.sharing.shareFile(fileUri, "text/csv");
  }

  private getFileUri(name: string, extension: string): string {
    const characters = [...name.replace(UNSAFE_CHARACTERS_PATTERN, " ").trim()];
    const safeName = characters.slice(0, MAX_FILE_NAME_LENGTH).join("");
    return `${this.directoryUri}${encodeURIComponent(safeName)}.${extension}`;
  }
}
