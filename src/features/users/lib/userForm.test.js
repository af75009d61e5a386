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
    expect(getChanges(USER, { role: "support" })).toEqual({
      role: "support",
      weeklySubmissionTarget: null,
    });
  });
});
