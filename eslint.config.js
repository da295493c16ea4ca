const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Each layer may import only from the layers after it, and the generated API types. */
const LAYERS = [
  "screens",
  "components",
  "hooks",
  "services",
  "stores",
  "i18n",
  "utils",
  "theme",
  "audio",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  except: ["./generated"],
}));

/** Only an entry point hands in the native adapters. */
const nativeAdapterZone = {
  target: [...LAYERS, "navigation"].map((layer) => `./src/${layer}`),
  from: "./src/adapters/native",
};

module.exports = defineConfig([
  expoConfig,
  { ignores: ["server/", "**/dist/", "src/services/generated/", "playwright-report/"] },
  {
    // Without "import/ignore", the search for import cycles also parses every dependency.
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
        },
      ],
      // The compiler already checks these, and each parses every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off" } },
  {
    files: ["src/**"],
    ignores: ["**/*.test.*", "src/testing/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import date-fns/<function>: Metro bundles the whole index." },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./src", from: ["./dev", "./src/testing"] },
            nativeAdapterZone,
            ...layerZones,
          ],
        },
      ],
    },
  },
]);
