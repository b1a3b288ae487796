import type { FilesAdapter, FileUpload } from "@/adapters/files";
import { StorageError } from "@/services/api/errors";
import type { Transport } from "@/services/api/transport";

/** Enough for a 400 kB photo at 2G speed, or for an export of a year's records. */
const TRANSFER_TIMEOUT_MS = 5 * 60_000;

type Download = {
  path: string;
  fileUri: string;
  /** Receives values from 0 to 1 when the response has an `X-File-Size` header. */
  onProgress?(progress: number): void;
};

export function throwStorageError(cause: unknown): never {
  throw new StorageError("Cannot write a file", { cause });
}

/** Moves files to and from the API through `transport`, so an expired token is refreshed. */
export class FileTransfer {
  constructor(
    private readonly files: FilesAdapter,
    private readonly transport: Transport,
  ) {}

  /** Posts `upload` to `path` and resolves with the response body. */
  upload(path: string, upload: FileUpload): Promise<string> {
    return this.transport({
      method: "POST",
      path,
      timeoutMs: TRANSFER_TIMEOUT_MS,
      fetch: (url, init) => this.files.uploadFile(url, init, upload),
    });
  }

  /** Streams `path` to disk. The file at `fileUri` is complete or absent. */
  async download({ path, fileUri, onProgress }: Download): Promise<void> {
    const partialUri = `${fileUri}.partial`;
    try {
      await this.transport({
        method: "GET",
        path,
        timeoutMs: TRANSFER_TIMEOUT_MS,
        consumeBody: (response) => this.writeBody(response, partialUri, onProgress),
      });
      await this.files.moveFile(partialUri, fileUri).catch(throwStorageError);
    } finally {
      await this.files.deleteFile(partialUri);
    }
  }

  private async writeBody(
    response: Response,
    fileUri: string,
    onProgress: Download["onProgress"],
  ): Promise<void> {
    // Content-Length is absent from a compressed response.
    const totalByteCount = Number(response.headers.get("X-File-Size"));
    const reader = response.body!.getReader();
    const writer = this.files.openWriter(fileUri);
    let byteCount = 0;
    try {
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        await writer.write(chunk.value).catch(throwStorageError);
        byteCount += chunk.value.length;
        if (totalByteCount) onProgress?.(byteCount / totalByteCount);
      }
    } finally {
      await writer.close().catch(throwStorageError);
    }
  }
}
