const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

const DEVELOPMENT_CODE = {
  regex: "^(@dev|@test|(\\.\\.?/)+(dev|test))/",
  message: "Production code must work with dev/ and test/ deleted.",
};
const PHONE_SERVICES = {
  regex: "^(@/|(\\.\\.?/)+)services/phone",
  message: "Receive services through <App services>; only an entry point imports these.",
};
const LIBRARY_ROOTS = {
  regex: "^(lucide-react-native|@expo-google-fonts/[^/]+)$",
  allowTypeImports: true,
  message: "Import one icon or font weight by its path; the package root bundles all of them.",
};
const REACT = {
  regex: "^(react|expo|@react-|@tanstack/)",
  message: "This layer is plain TypeScript and imports no React or Expo.",
};

/** The directories of src/ whose values each layer must not import. Types are always allowed. */
const FORBIDDEN_LAYERS = {
  domain: "api components db foods hooks navigation screens services theme",
  api: "components db foods hooks navigation screens services theme",
  db: "api components foods hooks navigation screens services theme",
  foods: "components hooks navigation screens theme",
  hooks: "api navigation screens",
  theme: "api components db foods hooks navigation screens",
  components: "api db foods hooks navigation screens",
  screens: "api db",
};
const PLAIN_LAYERS = ["domain", "api", "db", "foods"];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [DEVELOPMENT_CODE, LIBRARY_ROOTS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports([layer, forbiddenLayers]) {
  const layerPattern = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.replaceAll(" ", "|")})(/|$)`,
    allowTypeImports: true,
    message: "Imports point one way: screens → hooks → foods → db and api → domain and catalog.",
  };
  const reactPatterns = PLAIN_LAYERS.includes(layer) ? [REACT] : [];
  return restrictImports(
    [`src/${layer}/**/*.{ts,tsx}`],
    [PHONE_SERVICES, layerPattern, ...reactPatterns],
  );
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "coverage", "test-results"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // The compiler checks these in TypeScript, and they parse all of each imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    files: ["test/**/*.ts"],
    rules: { "no-empty-pattern": "off" },
  },
  restrictImports(["index.ts", "src/**/*.{ts,tsx}"], []),
  restrictImports(["src/*.{ts,tsx}", "src/navigation/**/*.{ts,tsx}"], [PHONE_SERVICES]),
  restrictImports(
    ["catalog/src/**/*.ts", "server/src/**/*.ts"],
    [REACT, { regex: "^@/", message: "A workspace does not import the app." }],
  ),
  ...Object.entries(FORBIDDEN_LAYERS).map(restrictLayerImports),
]);
