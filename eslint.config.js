const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

module.exports = defineConfig([
  globalIgnores(["build/", "server/", ".expo/", "src/api/schema.d.ts"]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["src/**/*.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "/(dev|device)(/|$)", message: "Use useServices()." },
            {
              regex: "(features|^\\.\\./\\.\\.)/\\w+/(api|hooks|components|lib)/",
              message: "Import a feature through its index.js.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/**", "e2e/**", "**/*.test.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
