import type { FilesAdapter, FileUpload } from "@/adapters/files";
import { StorageError } from "@/services/api/errors";
import type { Transport } from "@/services/api/transport";

/** Enough to upload a 400 kB photo at 2G speed. For a download it limits the idle time only. */
const TRANSFER_TIMEOUT_MS = 5 * 60_000;
const LINE_FEED = 0x0a;

type Download = {
  path: string;
  fileUri: string;
  /** Receives values from 0 to 1 when the response has an `X-Row-Count` header, as a CSV has. */
  onProgress?(progress: number): void;
};

export function throwStorageError(cause: unknown): never {
  throw new StorageError("Cannot write a file", { cause });
}

function countLines(chunk: Uint8Array): number {
  let lineCount = 0;
  let index = chunk.indexOf(LINE_FEED);
  while (index >= 0) {
    lineCount += 1;
    index = chunk.indexOf(LINE_FEED, index + 1);
  }
  return lineCount;
}

function createProgressReporter(
  response: Response,
  onProgress: Download["onProgress"],
): (chunk: Uint8Array) => void {
  const rowCount = Number(response.headers.get("X-Row-Count"));
  let lineCount = 0;
  return (chunk) => {
    if (!rowCount) return;
    lineCount += countLines(chunk);
    // The header row is one more line, and so is each line break inside a cell.
    onProgress?.(Math.min(lineCount / (rowCount + 1), 1));
  };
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
        consumeBody: (response, restartTimeout) => {
          const reportProgress = createProgressReporter(response, onProgress);
          return this.writeBody(response, partialUri, (chunk) => {
            restartTimeout();
            reportProgress(chunk);
          });
        },
      });
      await this.files.moveFile(partialUri, fileUri).catch(throwStorageError);
    } finally {
      await this.files.deleteFile(partialUri);
    }
  }

  private async writeBody(
    response: Response,
    fileUri: string,
    onChunk: (chunk: Uint8Array) => void,
  ): Promise<void> {
    const reader = response.body!.getReader();
    const writer = this.files.openWriter(fileUri);
    try {
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        await writer.write(chunk.value).catch(throwStorageError);
        onChunk(chunk.value);
      }
    } finally {
      await writer.close().catch(throwStorageError);
    }
  }
}
