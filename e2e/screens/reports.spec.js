import { DEMO_COMPANY, expect, test } from "../support/fixtures";

function scrollToText(app, text) {
  return app.getText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
}

test("a recruiter's Home, Rankings and performance are accessible", async ({ app }) => {
  const login = { company: DEMO_COMPANY, role: "bench_sales" };
  await app.captureLoadStates("home/bench-sales", login);
  await app.captureLoadStates("rankings/week", { ...login, routeName: "Rankings" });
  await app.signIn(DEMO_COMPANY, "bench_sales");
  await app.checkScreen("home/bench-sales");
  await scrollToText(app, "Needs attention");
  await app.checkScreen("home/bench-sales-attention");
  await app.pressControl(/^Submissions this week/);
  await app.checkScreen("insights/own");
  await app.pressControl("Back");
  await app.pressControl("Rankings", "tab");
  await app.checkScreen("rankings/week");
  await app.pressControl("Monthly", "tab");
  await app.pressControl("Previous month");
  await app.pressControl(/Maya Iyer \(you\)/);
  await app.checkScreen("rankings/score");
});

test("the Home of the technical and support roles is accessible", async ({ app }) => {
  await app.signIn(DEMO_COMPANY, "tech_recruiter");
  await app.checkScreen("home/technical");
  await app.signIn(DEMO_COMPANY, "support");
  await app.checkScreen("home/support");
  await app.pressControl("My stats");
  await app.checkScreen("insights/support");
});

test("an admin's Home, Insights and Rankings are accessible", async ({ app }) => {
  const login = { company: DEMO_COMPANY, role: "admin" };
  await app.captureLoadStates("insights/month", { ...login, routeName: "Insights" });
  await app.signIn(DEMO_COMPANY, "admin");
  await app.checkScreen("home/admin");
  await app.pressControl("Insights", "tab");
  await app.checkScreen("insights/month");
  await app.pressControl("Quarter", "tab");
  await app.pressControl("Previous quarter");
  await app.checkScreen("insights/quarter");
  await app.pressControl("Month", "tab");
  await scrollToText(app, "Vendors");
  await app.checkScreen("insights/people");
  await app.pressControl(/^Maya Iyer/);
  await app.checkScreen("insights/person");
  await app.pressControl("Back");
  await app.pressControl("Vendors", "tab");
  await app.checkScreen("insights/vendors");
  await app.pressControl("Rankings", "tab");
  await app.pressControl("Previous week");
  await app.pressControl(/^Rank 1,/);
  await app.checkScreen("rankings/actions");
  await app.pressControl("Send feedback");
  await expect(app.getControl("New feedback", "heading")).toBeVisible();
});
