import { Directory, File, Paths, UploadType } from "expo-file-system";

import type { FilesAdapter } from "@/adapters/files";

export const nativeFiles: FilesAdapter = {
  documentDirectory: Paths.document.uri,
  cacheDirectory: Paths.cache.uri,

  findImageUri: async (fileUri) => (new File(fileUri).exists ? fileUri : null),

  async listFiles(directoryUri) {
    const directory = new Directory(directoryUri);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, modifiedAtMs: file.lastModified ?? 0 }));
  },

  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  openWriter(fileUri) {
    const file = new File(fileUri);
    file.create({ intermediates: true, overwrite: true });
    return file.writableStream().getWriter();
  },

  async deleteFile(fileUri) {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  },

  async deleteDirectory(directoryUri) {
    const directory = new Directory(directoryUri);
    if (directory.exists) directory.delete();
  },

  async uploadFile(url, init, { fileUri, mimeType, fields, onProgress }) {
    const { body, status, headers } = await new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType,
      parameters: fields,
      headers: Object.fromEntries(new Headers(init.headers)),
      signal: init.signal ?? undefined,
      // An iOS background session waits for a connection instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return new Response(body, { status, headers });
  },
};
