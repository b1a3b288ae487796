import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { nativeDocumentPicker, nativePrinter } from "@/adapters/native/documents";
import { nativeFiles } from "@/adapters/native/files";

jest.mock("expo-file-system", () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  Paths: { document: { uri: "file:///documents/" }, cache: { uri: "file:///cache/" } },
  UploadType: { MULTIPART: 1 },
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({}));

const UPLOAD = { fileUri: "file:///a.jpg", mimeType: "image/jpeg", fields: { id: "1" } };

function mockUpload(result = { status: 201, body: "{}", headers: {} }) {
  const upload = jest.fn(async () => result);
  File.mockImplementation(() => ({ upload }));
  return upload;
}

test("a move creates the destination's directory first", async () => {
  const steps = [];
  File.mockImplementation(() => ({
    parentDirectory: { create: () => steps.push("create") },
    move: async () => steps.push("move"),
  }));

  await nativeFiles.moveFile("file:///a.jpg", "file:///documents/photos/b.jpg");

  expect(steps).toEqual(["create", "move"]);
});

test("an absent directory has no files", async () => {
  Directory.mockImplementation(() => ({ exists: false }));

  expect(await nativeFiles.listFiles("file:///documents/photos/")).toEqual([]);
});

test("an absent file is not deleted, which would throw", async () => {
  const file = { exists: false, delete: jest.fn() };
  File.mockImplementation(() => file);

  await nativeFiles.deleteFile("file:///a.jpg");

  expect(file.delete).not.toHaveBeenCalled();
});

test("an upload is a multipart request with the caller's headers and fields", async () => {
  const upload = mockUpload();

  await nativeFiles.uploadFile("/media", { headers: { authorization: "Bearer a" } }, UPLOAD);

  expect(upload.mock.calls[0][1]).toMatchObject({
    uploadType: 1,
    fieldName: "file",
    parameters: { id: "1" },
    headers: { authorization: "Bearer a" },
  });
});

test("a refused upload resolves with the server's response", async () => {
  mockUpload({ status: 422, body: "refused", headers: { "x-server-time": "09:00" } });

  const response = await nativeFiles.uploadFile("/media", {}, UPLOAD);

  expect([response.status, response.headers.get("X-Server-Time"), await response.text()]).toEqual([
    422,
    "09:00",
    "refused",
  ]);
});

test("a picked document has the size of its copy, which the provider may not report", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///1.csv", name: "clients.csv" }] });
  File.mockImplementation(() => ({ size: 42 }));

  expect(await nativeDocumentPicker.pickDocument(["text/csv"])).toMatchObject({ byteCount: 42 });
});

test("a cancelled document picker returns null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument(["text/csv"])).toBeNull();
});

test("a PDF is printed on A4 pages", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///1.pdf" });

  await nativePrinter.createPdf("<p>Order</p>");

  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 595, height: 842 });
});
