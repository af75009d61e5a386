import { getUserChanges, getUserFormValues } from "./userForm";

const USER = {
  fullName: "Maya Iyer",
  email: "maya@example.com",
  role: "bench_sales",
  officeId: null,
  weeklySubmissionTarget: 30,
  hasCustomTarget: true,
};

function getChanges(user, editedValues) {
  return getUserChanges(user, { ...getUserFormValues(user), ...editedValues });
}

describe("getUserChanges", () => {
  it("does not turn the role's target into a custom target", () => {
    expect(getChanges({ ...USER, hasCustomTarget: false }, {})).toEqual({});
  });

  it.each([
    ["", null],
    ["0", 0],
  ])("converts the target %j to %j", (text, expectedTarget) => {
    expect(getChanges(USER, { weeklySubmissionTarget: text })).toEqual({
      weeklySubmissionTarget: expectedTarget,
    });
  });

  it("clears the target for a role without submissions", () => {
    expect(getChanges(USER, { role: "admin" })).toEqual({
      role: "admin",
      weeklySubmissionTarget: null,
    });
  });

  it("sends the successor with a role that cannot hold the work", () => {
    expect(getChanges(USER, { role: "support", successorId: "tom" }).successorId).toBe("tom");
  });

  it("omits a successor that was chosen for a reverted role change", () => {
    expect(getChanges(USER, { successorId: "tom" })).toEqual({});
  });
});
