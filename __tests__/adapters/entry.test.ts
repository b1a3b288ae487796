jest.mock("@/components/AppRoot", () => ({}));
jest.mock("@/adapters/native/map", () => ({ createNativeMap: jest.fn() }));
jest.mock("@/adapters/native/build-config", () => ({
  readBuildConfig: () => ({ apiUrl: "https://api.example.com", bugsnagApiKey: "key" }),
}));
jest.mock("@bugsnag/expo", () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

/** Loads the entry file without rendering, as a headless start does. */
beforeEach(() => {
  jest.resetModules();
  require("@/index");
});

test("the entry defines the location task while it loads", () => {
  expect(require("expo-task-manager").defineTask).toHaveBeenCalledTimes(1);
});

test("the entry points NetInfo at the API before Bugsnag starts", () => {
  const [configureIndex] = require("@react-native-community/netinfo").configure.mock
    .invocationCallOrder;
  const [startIndex] = require("@bugsnag/expo").start.mock.invocationCallOrder;

  expect(configureIndex).toBeLessThan(startIndex);
});
