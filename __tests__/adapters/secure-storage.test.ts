import * as SecureStore from "expo-secure-store";

import { secureStorage } from "@/adapters/native/secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("stores values so that a locked iPhone can read them", async () => {
  await secureStorage.setItem("tokens", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("tokens", "value", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});

test("rejects on a keychain error instead of reporting an absent value", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("Keychain unavailable"));

  await expect(secureStorage.getItem("tokens")).rejects.toThrow("Keychain unavailable");
});
