const { spawnSync } = require("node:child_process");
const { existsSync } = require("node:fs");
const path = require("node:path");

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const SERVER_ROOT = path.join(PROJECT_ROOT, "server");

/** Adds the development settings and the server's virtual environment to process.env. */
function loadEnvironment() {
  const executableDirectory = path.join(SERVER_ROOT, ".venv/bin");
  if (!existsSync(executableDirectory)) {
    console.error("server/.venv is missing. Run: poetry -C server install");
    process.exit(1);
  }
  // loadEnvFile never overwrites a variable, so the first source that sets one wins.
  for (const fileName of ["local.env", "development.env"]) {
    const filePath = path.join(PROJECT_ROOT, "dev", fileName);
    if (existsSync(filePath)) process.loadEnvFile(filePath);
  }
  Object.assign(process.env, {
    PATH: [executableDirectory, process.env.PATH].join(path.delimiter),
    PYTHONPATH: [SERVER_ROOT, path.join(PROJECT_ROOT, "dev")].join(path.delimiter),
    PYTHONUNBUFFERED: "1",
    DJANGO_SETTINGS_MODULE: "config.settings",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
  });
}

/** Runs `command` in the server's directory, and exits with its status when it fails. */
function runServerCommand(command, ...parameters) {
  const { status } = spawnSync(command, parameters, { cwd: SERVER_ROOT, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

module.exports = { loadEnvironment, PROJECT_ROOT, runServerCommand, SERVER_ROOT };
