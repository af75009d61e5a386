// Runs a command of the server's virtual environment with the development settings.
const { loadEnvironment, runServerCommand } = require("./environment");

loadEnvironment();
runServerCommand(...process.argv.slice(2));
