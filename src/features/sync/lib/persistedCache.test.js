import { createHeadlessDevice, flushPromises } from "../../../../dev/testing/headlessDevice";
import {
  cacheQuery,
  CANDIDATE_FIELDS,
  saveCandidate,
  storeOfflineWork,
} from "../../../../dev/testing/offlineWork";
import { installWriteServer } from "../../../../dev/testing/writeServer";
import { updateCurrentUser } from "../../session/lib/sessionLifecycle";
import { readCachedRecords } from "./recordCache";

const LIST_KEY = ["candidates", "list", {}];

let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-03-31T20:00:00Z") });
  device = await createHeadlessDevice().signIn();
  installWriteServer(device.api);
});

afterEach(() => device.offlineData.closeData());

function buildListData(results) {
  return { pages: [{ results, next: null }], pageParams: [null] };
}

it("keeps an accepted record in its cached list across a restart", async () => {
  await cacheQuery(device, LIST_KEY, buildListData([]));
  await saveCandidate(device);
  await device.advanceTime(1000);
  await device.setOnline(false);

  await device.launchApp();

  expect(device.queryClient.getQueryData(LIST_KEY)).toMatchObject(
    buildListData([CANDIDATE_FIELDS]),
  );
  expect(device.getWrites()).toEqual([]);
});

it("keeps an accepted write stored until its cached record is stored", async () => {
  await cacheQuery(device, LIST_KEY, buildListData([]));
  await saveCandidate(device);
  await device.setOnline(false);

  await device.launchApp();

  expect(device.getWrites()).toMatchObject([{ fields: CANDIDATE_FIELDS }]);
});

it("reads a record from a list that was loaded after its detail", async () => {
  const detailLoadedAtMs = Date.now();
  await cacheQuery(device, ["candidates", "detail", "1"], { id: "1", rate: 60 });
  await cacheQuery(device, LIST_KEY, buildListData([{ id: "1", rate: 80 }]));

  const { records } = readCachedRecords(device.queryClient, "candidates", detailLoadedAtMs);

  expect(records).toEqual([{ id: "1", rate: 80 }]);
});

it("evicts a prefetched list after newer queries", async () => {
  const prefetchKey = ["prefetch", "candidates", {}];
  await cacheQuery(device, prefetchKey, buildListData([]));

  for (const index of [0, 1, 2, 3]) await cacheQuery(device, ["large", index], "x".repeat(400_000));

  expect(device.queryClient.getQueryData(prefetchKey)).toBeDefined();
});

it("ignores a list response that was requested before a write was accepted", async () => {
  await cacheQuery(device, LIST_KEY, buildListData([]));
  let resolveFetch;
  const queryFn = () => new Promise((resolve) => (resolveFetch = resolve));
  device.queryClient.query({ queryKey: LIST_KEY, queryFn, staleTime: 0 });
  await saveCandidate(device);

  resolveFetch(buildListData([]));
  await flushPromises();

  expect(device.queryClient.getQueryData(LIST_KEY)).toMatchObject(
    buildListData([CANDIDATE_FIELDS]),
  );
});

it("evicts the oldest query beyond the size limit", async () => {
  const indexes = [0, 1, 2, 3];
  for (const index of indexes) await cacheQuery(device, ["large", index], "x".repeat(400_000));

  await device.launchApp();

  const isCached = (index) => device.queryClient.getQueryData(["large", index]) !== undefined;
  expect(indexes.filter(isCached)).toEqual([1, 2, 3]);
});

it("drops an unreadable entry and stays signed in", async () => {
  await cacheQuery(device, ["home"], {});
  device.storedItems[device.listStoredNames("storage/cache/")[0]] = "1:AAAA";

  await device.launchApp();

  expect(device.listStoredNames("storage/cache/")).toEqual([]);
  expect(device.getSession().user).not.toBeNull();
});

it("is cleared by a role change, which keeps the queue", async () => {
  await storeOfflineWork(device);

  await device.dispatch(updateCurrentUser({ ...device.getSession().user, role: "support" }));

  expect(device.queryClient.getQueryData(["home"])).toBeUndefined();
  expect(device.listStoredNames("storage/cache/")).toEqual([]);
  expect(device.getWrites()).toHaveLength(1);
});

it("leaves no candidate name, search text or token in raw storage", async () => {
  await storeOfflineWork(device);
  await cacheQuery(device, ["users", { search: "Nadia Saleh" }], []);
  const [{ response }] = device.api.listRequests("POST /auth/login");
  const { accessToken, refreshToken, user } = response.data;
  const secrets = ["Wei Chen", "Arjun Rao", "Nadia Saleh", user.email, accessToken, refreshToken];

  const rawText = Object.entries(device.storedItems)
    .flatMap(([name, value]) => [name, value, Buffer.from(value.split(":").at(-1), "base64")])
    .join("\n");

  expect(device.listStoredNames("storage/cache/")).toHaveLength(2);
  expect(device.listStoredNames("storage/write/")).toHaveLength(1);
  expect(secrets.filter((secret) => rawText.includes(secret))).toEqual([]);
});
