import { createApiClient, expect, test } from "../support/fixtures";

test("a saved hotlist reopens without a candidate who was placed since", async ({
  app,
  company,
}) => {
  const api = await createApiClient(company, "bench_sales");
  await api.createCandidate({ fullName: "Wei Chen" });
  const nadia = await api.createCandidate({ fullName: "Nadia Saleh" });
  await app.signIn(company, "bench_sales");
  await app.openScreen("Hotlists");
  await app.checkScreen("hotlists/list-empty");
  await app.pressControl("New hotlist");
  await app.pressControl("Select all 2");
  await app.pressControl("Save");
  await app.fillField("Hotlist name", "March Java");
  await app.checkScreen("hotlists/name");
  await app.pressControl("Save hotlist");
  await expect(app.getText("March Java · 2 picked")).toBeVisible();
  await app.pressControl("Back");

  await api.patch(`/candidates/${nadia.id}`, { status: "placed" });
  await app.pressControl(/^March Java/);

  await expect(app.getText("1 consultant left out")).toBeVisible();
  await expect(app.page.getByText(/Relocation/)).toHaveText([/^W\.C\./]);
  await app.checkScreen("hotlists/editor-left-out");
});
