import { DEMO_COMPANY, expect, test } from "../support/fixtures";
import { buildCsvFile, chooseFile } from "../support/importFiles";

const UNTIDY_FILE = buildCsvFile("bench-march.csv", [
  "No,Consultant Name,Technology,Exp,Work Auth,City,Rate,Availability,SSN",
  "1,Renée Ibáñez,Go; gRPC,7+ Yrs,H-1B,Frisco,$70/hr,Immediate,",
  "2,Tobias Okoye,Snowflake,13,Green Card,Boise,82.50,05/01/2027,",
  "3,Greta Sorensen,Cypress,6,EAD,Omaha,52,ASAP,",
  "4,Devika Pillai,SAP FICO,9,L2 EAD,Cary,120k,ASAP,",
  "5,Hugo Brandt,Azure,5,EAD,Tulsa,61,ASAP,",
  "6,Renée Ibáñez,Go,7,H1B,Frisco,70,ASAP,",
]);

test("the steps of an import are accessible", async ({ app, company }) => {
  await app.signIn(company, "bench_sales");
  await app.openScreen("ImportExport");
  await app.checkScreen("imports/list-empty");
  await app.pressControl("Import candidates");
  await chooseFile(app, buildCsvFile("empty.csv", ["Name,Visa"]));
  await expect(app.getControl("Choose another file")).toBeVisible();
  await app.checkScreen("imports/file-refused");

  // The job stays in its first status for as long as its polls get no response.
  let resumePolls;
  const resumeSignal = new Promise((resolve) => (resumePolls = resolve));
  await app.page.route("**/imports/*", (route) => resumeSignal.then(() => route.continue()));
  await chooseFile(app, UNTIDY_FILE);
  await expect(app.getText("Checking your file")).toBeVisible();
  await app.checkScreen("imports/progress");
  resumePolls();
  await app.page.unrouteAll({ behavior: "wait" });

  await expect(app.getControl("Choose the date order")).toBeVisible();
  await app.checkScreen("imports/review");
  await app.pressControl("Month first", "radio");
  await app.pressControl(/Rate “120k”/);
  await expect(app.getControl("Rate", "dialog")).toBeVisible();
  await app.checkScreen("imports/answer-text");
  await app.pressControl("Close");
  await app.pressControl(/Visa “EAD”/);
  await expect(app.getControl("Visa", "dialog")).toBeVisible();
  await app.checkScreen("imports/answer-choice");
  await app.pressControl("H4 EAD");
  await expect(app.getControl("Import 4 candidates")).toBeEnabled();
  await app.getControl("Discard this file").scrollIntoViewIfNeeded();
  await app.checkScreen("imports/review-rows");
  await app.pressControl("Edit");
  await app.checkScreen("imports/review-columns");
  await app.pressControl("Import 4 candidates");
  await expect(app.getText("4 candidates imported")).toBeVisible();
  await app.checkScreen("imports/result");
  await app.pressControl("Undo import");
  await app.checkScreen("imports/undo");
  await app.pressControl("Remove candidates");
  await expect(app.getText("Import undone")).toBeVisible();
  await app.checkScreen("imports/undone");
});

test("the admin's import and export screens are accessible", async ({ app }) => {
  await app.captureLoadStates("imports/list", {
    company: DEMO_COMPANY,
    role: "admin",
    routeName: "ImportExport",
  });
  await app.signIn(DEMO_COMPANY, "admin");
  await app.openScreen("ImportExport");
  await app.checkScreen("imports/list");
  await app.pressControl("Import submissions");
  await app.checkScreen("imports/file");
  await app.pressControl("Close");
  await app.pressControl("Export", "tab");
  await app.checkScreen("imports/exports");
  await app.pressControl("Export rankings");
  await app.checkScreen("imports/export-period");
});
