// Bundles dev/index.js and serves it at the path that dev/public/preview.js loads.
const { execFileSync } = require("node:child_process");
const { cpSync } = require("node:fs");

const OUTPUT_DIRECTORY = "build/e2e-app";

execFileSync("expo", [
  "export:embed",
  ...["--platform", "web"],
  ...["--entry-file", "dev/index.js"],
  ...["--dev", "false"],
  ...["--minify", "false"],
  ...["--bundle-output", `${OUTPUT_DIRECTORY}/dev/index.bundle`],
  ...["--assets-dest", OUTPUT_DIRECTORY],
]);
cpSync("dev/public", OUTPUT_DIRECTORY, { recursive: true });
execFileSync("python", ["-m", "http.server", "--bind", "127.0.0.1", process.env.E2E_APP_PORT], {
  cwd: OUTPUT_DIRECTORY,
  stdio: "ignore",
});
