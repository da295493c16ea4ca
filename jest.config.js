const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native(-community)?",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@notifee",
  "supercluster",
  "kdbush",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src"],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "react-native-unistyles/mocks"],
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
  clearMocks: true,
});

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
