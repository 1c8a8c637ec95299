const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const SOURCE_PATTERN = "\\.[jt]sx?$";
const [babelJestPath] = iosPreset.transform[SOURCE_PATTERN];

/** Prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "fast-check",
  "pure-rand",
];

const sharedOptions = {
  roots: ["src", "catalog", "dev", "scripts", "test"].map((directory) => `<rootDir>/${directory}`),
  restoreMocks: true,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const pathAliases = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

function createPhoneProject(platform, preset) {
  const [, babelOptions] = preset.transform[SOURCE_PATTERN];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  const otherPlatform = platform === "ios" ? "android" : "ios";
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    testPathIgnorePatterns: ["/node_modules/", `\\.${otherPlatform}\\.test\\.tsx$`],
    resolver: "react-native-reanimated/jest/resolver.js",
    transform: { [SOURCE_PATTERN]: [babelJestPath, { ...babelOptions, caller }] },
    moduleNameMapper: {
      // Metro loads the same directory.
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/console.ts", "<rootDir>/test/setup/native.ts"],
  };
}

module.exports = {
  // A screen test renders the whole navigator, and the first one in a file also compiles it.
  testTimeout: 60_000,
  // Each file loads its own React Native, so a worker's heap grows and is slow to release.
  workerIdleMemoryLimit: "1500MB",
  workerGracefulExitTimeout: 10_000,
  // The default leaves one core free, which is half of a two-core CI machine.
  ...(process.env.CI && { maxWorkers: "100%" }),
  projects: [
    {
      ...sharedOptions,
      displayName: "unit",
      testEnvironment: "node",
      testMatch: ["**/*.test.ts"],
      transform: {
        [SOURCE_PATTERN]: [babelJestPath, { caller: { name: "metro", isServer: true } }],
      },
      moduleNameMapper: pathAliases,
      setupFilesAfterEnv: ["<rootDir>/test/setup/console.ts"],
    },
    createPhoneProject("ios", iosPreset),
    createPhoneProject("android", androidPreset),
  ],
};
