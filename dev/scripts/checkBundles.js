// Builds the iOS and Android bundles, prints their sizes, and fails when one includes dev/.
// Minifying doubles the time, so it needs --minify.
const { execFileSync } = require("node:child_process");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const { loadEnvironment } = require("./environment");

const OUTPUT_DIRECTORY = "build/bundles";

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

const isMinified = process.argv.includes("--minify");
const exportFlags = ["--no-bytecode", "--source-maps", "--output-dir", OUTPUT_DIRECTORY];
if (!isMinified) exportFlags.push("--no-minify");

loadEnvironment();
execFileSync("expo", ["export", ...exportFlags], {
  env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.example.com" },
});

for (const [platform, { bundle }] of Object.entries(readOutputJson("metadata.json").fileMetadata)) {
  const { sources } = readOutputJson(`${bundle}.map`);
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1e6;
  const developmentSources = sources.filter((source) => source.startsWith("/dev/"));
  console.log(
    `${platform} bundle: ${megabytes.toFixed(2)} MB ${isMinified ? "minified" : "before minification"}`,
  );

  if (!sources.includes("/src/App.js")) throw new Error(`${bundle}.map does not list /src/App.js`);
  if (developmentSources.length > 0) throw new Error(`${bundle} includes ${developmentSources}`);
}
