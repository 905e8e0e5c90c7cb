const { readdirSync } = require("node:fs");

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const SOURCE = "./apps/mobile/src";
const TESTS = ["**/*.test.{ts,tsx}", "apps/mobile/test/**", "packages/*/test/**", "e2e/**"];
const featureNames = readdirSync(`${SOURCE}/features`);

const importZones = [
  { target: `${SOURCE}/features`, from: `${SOURCE}/app` },
  { target: [`${SOURCE}/platform`, `${SOURCE}/common`], from: [`${SOURCE}/app`, `${SOURCE}/features`] },
  { target: "./packages", from: "./apps" },
  { target: "./packages/ui", from: ["./packages/api", "./packages/sync"] },
  { target: ["./apps", "./packages"], from: ["./dev", "./apps/mobile/test", "./packages/sync/test"] },
  ...featureNames.map((name) => ({
    target: [
      `${SOURCE}/app`,
      ...featureNames.filter((other) => other !== name).map((other) => `${SOURCE}/features/${other}`),
    ],
    from: `${SOURCE}/features/${name}`,
    except: ["./index.ts", "./logic.ts"],
    message: "Import a feature through its index.ts, or through its logic.ts from pure code.",
  })),
];

const missingInHermes = [
  ...["toSorted", "formatToParts"].map((property) => ({ property })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((entry) => ({ ...entry, message: "Hermes lacks this API on at least one platform." }));

const colorLiteral = {
  selector: "Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]",
  message: "Use a color from @mantel/theme.",
};

module.exports = defineConfig([
  {
    ignores: ["**/dist", "**/.expo", "**/generated", "services", "apps/mobile/{android,ios}", "e2e/results"],
  },
  expoConfig,
  {
    rules: {
      curly: "error",
      // tsc checks these, and their ESLint versions parse every dependency.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", ["external", "internal"], "parent", ["sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["apps/**/*.{ts,tsx}", "packages/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-properties": ["error", ...missingInHermes],
      "no-restricted-syntax": ["error", colorLiteral],
    },
  },
  { files: ["packages/theme/**"], rules: { "no-restricted-syntax": "off" } },
  {
    files: ["packages/{api,sync,theme}/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["react-native*", "expo*"] }] },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
]);
