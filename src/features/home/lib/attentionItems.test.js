import { listAttentionItems } from "./attentionItems";

function listTitles(home) {
  return listAttentionItems(home).map((item) => item.title);
}

describe("listAttentionItems", () => {
  it("omits a count that is zero or absent", () => {
    expect(listTitles({ idleCandidateCount: 0, expiringVisaCount: 1 })).toEqual([
      "1 visa expires soon",
    ]);
  });

  it("shows a count at the server's limit as a lower bound", () => {
    expect(listTitles({ idleCandidateCount: 100 })).toEqual(["99+ idle consultants"]);
  });
});
