const { rmSync } = require("node:fs");

const { concurrently } = require("concurrently");

const { getBackendCommands, prepareDatabase } = require("../../dev/scripts/backend");
const { DATA_DIRECTORY, getBackendEnvironment } = require("./backendEnvironment");

Object.assign(process.env, getBackendEnvironment());
rmSync(DATA_DIRECTORY, { recursive: true, force: true });
prepareDatabase("--recreate");
concurrently(getBackendCommands(`--port ${process.env.E2E_API_PORT}`), {
  killOthersOn: ["failure"],
});
