const { networkInterfaces } = require("node:os");

const { concurrently } = require("concurrently");

const { companies, password } = require("../demo/logins.json");
const { getBackendCommands, prepareDatabase } = require("./backend");
const { loadEnvironment } = require("./environment");

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((item) => item.family === "IPv4" && !item.internal)?.address ?? "localhost";
}

loadEnvironment();
prepareDatabase();

const API_PORT = process.env.API_PORT;
const EXPO_PORT = process.env.EXPO_PORT;
process.env.EXPO_PUBLIC_API_URL ??= `http://${getLanAddress()}:${API_PORT}`;
process.env.EXPO_PUBLIC_FOLDER = "dev/public";

console.log(`\nPreview: http://localhost:${EXPO_PORT}/index.html`);
console.log(`Development build on a phone: http://${getLanAddress()}:${EXPO_PORT}`);
for (const { name, code, emails } of companies) {
  console.log(`\n${name}: company code ${code}, password ${password}`);
  for (const [role, email] of Object.entries(emails)) console.log(`  ${role.padEnd(16)}${email}`);
}

concurrently(
  [
    ...getBackendCommands(`--reload --host 0.0.0.0 --port ${API_PORT}`),
    { name: "expo", command: `expo start --port ${EXPO_PORT}` },
  ],
  { killOthersOn: ["failure", "success"] },
).result.catch(() => process.exit(1));
