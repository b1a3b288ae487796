const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** A layer may import only the layers after it and the base directories. */
const LAYERS = ["app", "components", "hooks", "services"];
const BASE_DIRECTORIES = ["adapters", "constants", "types", "utils"];
const SOURCE_DIRECTORIES = [...LAYERS, ...BASE_DIRECTORIES];
const SOURCE_FILES = ["index.tsx", `{${SOURCE_DIRECTORIES.join(",")}}/**/*.{ts,tsx}`];

/** Libraries that need a phone. The app reaches them through the `Adapters` object. */
const NATIVE_LIBRARIES = [
  "@bugsnag/expo",
  "@notifee/react-native",
  "@react-native-async-storage/async-storage",
  "@react-native-community/datetimepicker",
  "@react-native-community/netinfo",
  "expo-battery",
  "expo-constants",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-image-picker",
  "expo-location",
  "expo-print",
  "expo-secure-store",
  "expo-sharing",
  "expo-task-manager",
  "react-native-maps",
];

const nativeLibraryPattern = {
  group: NATIVE_LIBRARIES,
  message: "Import native libraries only in adapters/native/.",
};
const reactPattern = {
  regex: "^(react|react-native|expo-router)$",
  message: "Services and utils also run in the headless location task, which has no React tree.",
};

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports go one way: ${LAYERS.join(" -> ")}.`,
  })),
  { target: BASE_DIRECTORIES, from: LAYERS, message: "Base directories import no layer." },
  {
    target: SOURCE_DIRECTORIES.filter((directory) => directory !== "adapters"),
    from: "adapters/native",
    message: "Only index.tsx imports the native adapters.",
  },
  {
    target: [...SOURCE_DIRECTORIES, "index.tsx"],
    from: ["dev", "e2e", "scripts", "__tests__"],
    message: "The app must work with the development tooling deleted.",
  },
];

module.exports = defineConfig([
  globalIgnores(["server/", "android/", "ios/", "**/dist/", "**/.expo/", "types/api-schema.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    // These rules parse every imported package to find what tsc already reports.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: SOURCE_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": "error",
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ["adapters/native/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [nativeLibraryPattern] }] },
  },
  {
    files: ["{services,utils}/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [nativeLibraryPattern, reactPattern] }],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // A `jest.mock` factory cannot use an imported binding.
    files: ["__tests__/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // Playwright's fixture callback is also called `use`, and its first parameter must be a pattern.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
