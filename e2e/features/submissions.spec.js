import { createApiClient, expect, test } from "../support/fixtures";

async function createSubmission(api) {
  const candidate = await api.createCandidate();
  return api.post("/submissions", {
    candidateId: candidate.id,
    vendorName: "Brightpath",
    vendorContact: "Anne Foster",
    client: "Halden Bank",
    jobTitle: "Senior Java Developer",
    jobLocation: "Charlotte, NC",
    rate: 70,
  });
}

test("a duplicate submission warns, saves in two taps and is marked", async ({ app, company }) => {
  await createSubmission(await createApiClient(company, "bench_sales"));
  await app.signIn(company, "bench_sales");
  await app.openScreen("Submissions");
  await app.pressControl("New submission");
  await app.pressControl(/Arjun Rao.*9 yrs/);

  await app.pressControl("Brightpath → Halden Bank");
  await expect(app.getText("Already submitted to Halden Bank")).toBeVisible();
  await app.checkScreen("submissions/form-duplicate");
  await app.pressControl("Save submission");

  await app.pressControl(/Arjun Rao.*\$68\/hr.*Duplicate/);
  await expect(app.getText("Duplicate submission")).toBeVisible();
  await app.checkScreen("submissions/detail-duplicate");
});

test("a swipe places a submission, and a confirmation removes the placement", async ({
  app,
  company,
}) => {
  const api = await createApiClient(company, "bench_sales");
  const listStartDates = async () =>
    (await api.get("/placements")).results.map(({ startDate }) => startDate);
  await createSubmission(api);
  await app.signIn(company, "bench_sales");
  await app.openScreen("Submissions");

  await app.dragWithTouch(app.getControl(/^Arjun Rao.*Submitted/), { x: -160 });
  await app.checkScreen("submissions/swipe");
  await app.pressControl("Move to Placed");
  await app.pickValue("Start date", "2027-04-05");
  await app.checkScreen("submissions/placement-form");
  await app.pressControl("Save placement");
  await expect.poll(listStartDates).toEqual(["2027-04-05"]);

  await app.pressControl("Change status: Arjun Rao at Halden Bank");
  await app.checkScreen("submissions/status-sheet");
  await app.pressControl("Rejected", "radio");
  await app.checkScreen("submissions/placement-removal");
  await app.pressControl("Remove placement");
  await expect.poll(listStartDates).toEqual([]);
});
