import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { MAIL_DIRECTORY } from "./backendEnvironment";

function findMailedCode(recipient, label) {
  if (!existsSync(MAIL_DIRECTORY)) return undefined;
  return readdirSync(MAIL_DIRECTORY)
    .map((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), "utf8"))
    .flatMap((text) => text.split("-".repeat(79)))
    .filter((message) => message.includes(`To: ${recipient}\n`))
    .map((message) => message.match(new RegExp(`${label}: (\\w+)`))?.[1])
    .findLast(Boolean);
}

/** Returns the code that follows `label` in a message to `recipient`, which must be unique. */
export async function waitForMailedCode(recipient, label) {
  await expect.poll(() => findMailedCode(recipient, label)).toBeDefined();
  return findMailedCode(recipient, label);
}
