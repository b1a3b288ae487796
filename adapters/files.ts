export interface FileEntry {
  name: string;
  modifiedAtMs: number;
}

export interface FileUpload {
  /** Sent as the multipart part `file`. */
  fileUri: string;
  mimeType: string;
  /** The other parts of the multipart body. */
  fields?: Record<string, string>;
  /** Receives values from 0 to 1. */
  onProgress?(progress: number): void;
}

/** Directory URIs end with a slash. Writes create parent directories and replace existing files. */
export interface FilesAdapter {
  /** Its value changes when iOS updates the app, so a URI must never be stored. */
  documentDirectory: string;
  /** The system may delete these files at any time. */
  cacheDirectory: string;
  /** Resolves to a URI that an image view can load, or to null when the file is absent. */
  findImageUri(fileUri: string): Promise<string | null>;
  /** An absent directory has no files. */
  listFiles(directoryUri: string): Promise<FileEntry[]>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  openWriter(fileUri: string): WritableStreamDefaultWriter<Uint8Array>;
  /** Does nothing when the file is absent. */
  deleteFile(fileUri: string): Promise<void>;
  /** Does nothing when the directory is absent. */
  deleteDirectory(directoryUri: string): Promise<void>;
  /** Posts a multipart body with the `headers` and `signal` of `init`. Settles like `fetch`. */
  uploadFile(url: string, init: RequestInit, upload: FileUpload): Promise<Response>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export interface DocumentPickerAdapter {
  /** Resolves to a copy in the cache directory, or to null when the user cancels. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null>;
}

export interface SharingAdapter {
  shareFile(fileUri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PrinterAdapter {
  /** Resolves to the URI of an A4 PDF in the cache directory. */
  createPdf(html: string): Promise<string>;
}
