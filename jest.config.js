const transform = { "\\.[cm]?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] };
const roots = ["<rootDir>/apps", "<rootDir>/packages", "<rootDir>/dev"];

// Dates in tests are literals in this zone, unless a test passes another one.
process.env.TZ = "Europe/Berlin";

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Runs without React Native, which keeps the logic that these tests import free of it.
      displayName: "logic",
      roots,
      testMatch: ["**/*.test.ts"],
      testEnvironment: "node",
      transform,
    },
    {
      displayName: "screens",
      preset: "jest-expo",
      roots,
      testMatch: ["**/*.test.tsx"],
      resolver: "react-native-worklets/jest/resolver.js",
      setupFilesAfterEnv: ["<rootDir>/apps/mobile/test/setup.js"],
      transform: { "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      transformIgnorePatterns: [
        "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|standard-navigation|uuid))",
      ],
    },
  ],
};
