import { Buffer } from "node:buffer";
import { readFile } from "node:fs/promises";

export const BENCH_FILE = "server/apps/imports/tests/fixtures/bench.csv";

export function buildCsvFile(name, lines) {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

/** Picks `file`, a path or a Playwright file payload, on the first step of an import. */
export async function chooseFile(app, file) {
  const chooserPromise = app.page.waitForEvent("filechooser");
  await app.pressControl(/^Choose (a|another) file$/);
  await (await chooserPromise).setFiles(file);
}

/** Presses the control `name`, and returns the shared file as a payload for chooseFile. */
export async function downloadFile(app, name) {
  const downloadPromise = app.page.waitForEvent("download");
  await app.pressControl(name);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    mimeType: "application/octet-stream",
    buffer: await readFile(await download.path()),
  };
}
