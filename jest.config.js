// The same zone as the expo-localization mock. Workers inherit it.
process.env.TZ = "Europe/Berlin";

const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native(-community)?",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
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
  restoreMocks: true,
  fakeTimers: {
    now: Date.parse("2027-01-14T12:00:00Z"),
    // React's scheduler and promise chains must run without the clock being advanced.
    doNotFake: ["setImmediate", "clearImmediate", "nextTick", "queueMicrotask"],
  },
});

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core free, which on two cores means no parallelism.
  maxWorkers: "100%",
  // With a cold cache, a file's first test also transforms the modules that it loads.
  testTimeout: 240_000,
};
