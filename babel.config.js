/** Testing Library registers Jest hooks when it loads, which must happen before a test starts. */
const isLazyInTests = (specifier) => specifier !== "@testing-library/react-native";

module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [["react-native-unistyles/plugin", { root: "src" }]],
  env: {
    // Jest loads every module again for each test file. Lazy imports skip those that it never uses.
    test: { presets: [["babel-preset-expo", { lazyImports: isLazyInTests }]] },
  },
};
