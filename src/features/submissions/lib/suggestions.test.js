import { listSuggestions } from "./suggestions";

it("lists each matching name once, in its first spelling", () => {
  expect(listSuggestions(["Kestrel IT", "Brightpath", "kestrel it "], "KES")).toEqual([
    "Kestrel IT",
  ]);
});

it("omits the name that is already entered", () => {
  expect(listSuggestions(["Halden", "Halden Bank"], "Halden")).toEqual(["Halden Bank"]);
});
