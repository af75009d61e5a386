const { runServerCommand, SERVER_ROOT } = require("./environment");

function prepareDatabase(...flags) {
  runServerCommand("python", "../dev/scripts/prepare_services.py", ...flags);
  runServerCommand("python", "manage.py", "migrate", "--verbosity=0");
  runServerCommand("python", "-m", "demo");
}

/** Returns the API and worker processes in the format of concurrently. */
function getBackendCommands(uvicornFlags) {
  return [
    {
      name: "api",
      cwd: SERVER_ROOT,
      command: `uvicorn config.asgi:application --lifespan off --timeout-graceful-shutdown 1 --log-level warning ${uvicornFlags}`,
    },
    {
      name: "worker",
      cwd: SERVER_ROOT,
      command:
        "celery --quiet --app config worker --concurrency 1 --beat --scheduler celery.beat:Scheduler --without-mingle --without-gossip",
    },
  ];
}

module.exports = { getBackendCommands, prepareDatabase };
