import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { nativeCamera } from "@/adapters/native/camera";

const mockDeleteFile = jest.fn();

jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: "file:///picked.heic" }] };

function mockPickedImage(width = 800, height = 600) {
  const saveAsync = jest.fn(async () => ({ uri: "file:///saved.jpg" }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED);
  return { resize: context.resize, saveAsync };
}

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 1200, []],
  [640, 480, []],
])("a %d x %d photo is resized only down to a 1600 px long edge", async (width, height, calls) => {
  const { resize } = mockPickedImage(width, height);

  await nativeCamera.takePhoto();

  expect(resize.mock.calls).toEqual(calls);
});

test("a small HEIC photo is still saved as a JPEG", async () => {
  const { saveAsync } = mockPickedImage();

  expect(await nativeCamera.takePhoto()).toEqual(["file:///saved.jpg"]);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
});

test("the picker's full-size copy is deleted", async () => {
  mockPickedImage();

  await nativeCamera.takePhoto();

  expect(mockDeleteFile.mock.calls).toEqual([["file:///picked.heic"]]);
});

test("a cancelled gallery returns no photos", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeCamera.pickFromGallery(3)).toEqual([]);
});

test.each([
  [PICKED, ["file:///saved.jpg"]],
  [null, []],
])("the pending result %j is recovered as %j", async (result, expected) => {
  mockPickedImage();
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await nativeCamera.recoverPhotos()).toEqual(expected);
});

test("a pending error rejects with its code", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: "ERR_CROP", message: "Failed" });

  await expect(nativeCamera.recoverPhotos()).rejects.toThrow("ERR_CROP");
});
