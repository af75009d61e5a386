import { createApiClient, expect, test } from "../support/fixtures";

test("Copy gives the dragged order with initials and no rates", async ({ app, company }) => {
  const api = await createApiClient(company, "bench_sales");
  await api.createCandidate({ fullName: "Wei Chen", skills: ["Python"], jobTitle: "" });
  await api.createCandidate({ fullName: "Nadia Saleh", skills: ["C#"], jobTitle: "" });
  const ravi = await api.createCandidate({ fullName: "Ravi Menon", skills: ["Go"], jobTitle: "" });
  await app.signIn(company, "bench_sales");
  await app.openMenuItem("Hotlists");
  await app.pressControl("Build a hotlist");
  for (const name of ["Wei Chen", "Nadia Saleh", "Ravi Menon"]) {
    await app.pressControl(name, "checkbox");
  }

  await app.dragWithTouch(app.page.getByTestId(`drag-handle-${ravi.id}`), { y: -130 });
  await expect(app.page.getByText(/Relocation/).first()).toHaveText(/^R\.M\./);
  await app.pressControl("Copy");

  await expect(app.getText("Copied 3 consultants")).toBeVisible();
  const clipboardText = await app.page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText.split("\n")).toEqual([
    "R.M. | Go | 9 yrs | H1B | Plano, TX | Relocation: No | Available now",
    "W.C. | Python | 9 yrs | H1B | Plano, TX | Relocation: No | Available now",
    "N.S. | C# | 9 yrs | H1B | Plano, TX | Relocation: No | Available now",
  ]);
});
