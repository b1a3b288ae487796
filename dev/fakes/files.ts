import type { FilesAdapter } from "@/adapters/files";
import type { KeyValueStorage, NetworkAdapter } from "@/adapters/types";

import { createMemoryStorage } from "./memory-storage";

/** `content` is a binary string: one character per byte. */
type StoredFile = { content: string; modifiedAtMs: number };

export interface FakeFiles extends FilesAdapter {
  readFile(fileUri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Writes `bytes` to a new file in the cache directory, as a picker does, and returns its URI. */
  createTemporaryFile(extension: string, bytes: Uint8Array): Promise<string>;
  listAllUris(): Promise<readonly string[]>;
  /** Makes every write reject with `error` until it is set to null. */
  setWriteError(error: Error | null): void;
}

function encodeBinaryString(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
}

function decodeBinaryString(content: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(content, (character) => character.charCodeAt(0));
}

export function createFakeFiles(
  network: NetworkAdapter,
  backend: KeyValueStorage = createMemoryStorage(),
): FakeFiles {
  const cacheDirectory = "file:///cache/";
  let writeError: Error | null = null;

  async function getFile(uri: string): Promise<StoredFile> {
    const text = await backend.getItem(uri);
    if (text === null) throw new Error(`No such file: ${uri}`);
    return JSON.parse(text);
  }

  async function putFile(uri: string, content: string): Promise<void> {
    if (writeError) throw writeError;
    await backend.setItem(uri, JSON.stringify({ content, modifiedAtMs: Date.now() }));
  }

  async function listUris(directoryUri: string): Promise<string[]> {
    return (await backend.getAllKeys()).filter((uri) => uri.startsWith(directoryUri));
  }

  const files: FakeFiles = {
    documentDirectory: "file:///documents/",
    cacheDirectory,
    findImageUri: (uri) =>
      getFile(uri).then(
        ({ content }) => `data:image/jpeg;base64,${btoa(content)}`,
        () => null,
      ),
    listFiles: async (directoryUri) =>
      Promise.all(
        (await listUris(directoryUri)).map(async (uri) => ({
          name: decodeURIComponent(uri.slice(directoryUri.length)),
          modifiedAtMs: (await getFile(uri)).modifiedAtMs,
        })),
      ),
    async moveFile(sourceUri, destinationUri) {
      await putFile(destinationUri, (await getFile(sourceUri)).content);
      await backend.multiRemove([sourceUri]);
    },
    openWriter(uri) {
      const chunks: string[] = [];
      return new WritableStream<Uint8Array>({
        write: (chunk) => void chunks.push(encodeBinaryString(chunk)),
        close: () => putFile(uri, chunks.join("")),
      }).getWriter();
    },
    deleteFile: (uri) => backend.multiRemove([uri]),
    deleteDirectory: async (directoryUri) => backend.multiRemove(await listUris(directoryUri)),
    async uploadFile(url, init, { fileUri, mimeType, fields = {}, onProgress }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      const blob = new Blob([await files.readFile(fileUri)], { type: mimeType });
      body.append("file", blob, fileUri.split("/").pop());
      const response = await network.fetch(url, { ...init, body });
      onProgress?.(1);
      return response;
    },
    readFile: async (uri) => decodeBinaryString((await getFile(uri)).content),
    async createTemporaryFile(extension, bytes) {
      const uri = `${cacheDirectory}${crypto.randomUUID()}.${extension}`;
      await putFile(uri, encodeBinaryString(bytes));
      return uri;
    },
    listAllUris: () => backend.getAllKeys(),
    setWriteError: (error) => void (writeError = error),
  };
  return files;
}
