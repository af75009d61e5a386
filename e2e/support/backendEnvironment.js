const path = require("node:path");

const { PROJECT_ROOT } = require("../../dev/scripts/environment");

const DATA_DIRECTORY = path.join(PROJECT_ROOT, "build/e2e-data");
const MAIL_DIRECTORY = path.join(DATA_DIRECTORY, "mail");

/** Returns the settings that separate the browser tests' server from the development server. */
function getBackendEnvironment() {
  const databaseUrl = new URL(process.env.DATABASE_URL);
  databaseUrl.pathname += "_e2e";
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: databaseUrl.pathname.slice(1),
    EMAIL_URL: `filemail:///${MAIL_DIRECTORY}`,
    MEDIA_ROOT: path.join(DATA_DIRECTORY, "media"),
  };
}

module.exports = { DATA_DIRECTORY, getBackendEnvironment, MAIL_DIRECTORY };
