// Writes server/openapi.yaml and src/api/schema.d.ts. With --check, fails when either is stale.
const { execFileSync } = require("node:child_process");
const { readFileSync, writeFileSync } = require("node:fs");

const { loadEnvironment } = require("./environment");

const COMMAND_BY_OUTPUT_PATH = {
  "server/openapi.yaml": ["python", "server/manage.py", "spectacular", "--fail-on-warn"],
  "src/api/schema.d.ts": ["openapi-typescript", "server/openapi.yaml"],
};

loadEnvironment();
for (const [outputPath, [command, ...parameters]] of Object.entries(COMMAND_BY_OUTPUT_PATH)) {
  const content = execFileSync(command, parameters, { encoding: "utf8" });
  if (!process.argv.includes("--check")) {
    writeFileSync(outputPath, content);
  } else if (content !== readFileSync(outputPath, "utf8")) {
    console.error(`${outputPath} is stale. Run: npm run generate`);
    process.exitCode = 1;
  }
}
