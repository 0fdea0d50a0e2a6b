const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const importRules = require("./eslint.imports");

module.exports = defineConfig([
  { ignores: ["dist", ".expo", ".cache", "screens", "test-results", "expo-env.d.ts"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-console": "error",
      eqeqeq: ["error", "smart"],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["tests/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["dev/**", "bench/**", "tests/**", "server/admin.ts", "server/index.ts"],
    rules: { "no-console": "off" },
  },
  { files: ["*.js", "tests/**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  ...importRules,
]);
