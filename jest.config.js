const DEVICE_TEST_DIRECTORIES = ["<rootDir>/__tests__/screens/", "<rootDir>/__tests__/adapters/"];
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@notifee",
  "@shopify",
  "@gorhom",
  "victory-native",
  "d3-",
  "internmap",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/preview/"],
  clearMocks: true,
};

function createDeviceProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: DEVICE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts?(x)`),
    testEnvironment: "<rootDir>/__tests__/support/device-environment.js",
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: [
      "<rootDir>/__tests__/support/mock-native-modules.ts",
      "<rootDir>/__tests__/support/fail-on-console.ts",
    ],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // The first test of a screen file also pays for transforming every route.
  testTimeout: 60_000,
  projects: [
    createDeviceProject("ios"),
    createDeviceProject("android"),
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts?(x)"],
      testPathIgnorePatterns: DEVICE_TEST_DIRECTORIES,
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/fail-on-console.ts"],
    },
  ],
};
