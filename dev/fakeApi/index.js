import { readdirSync } from "node:fs";
import path from "node:path";

import { AxiosError } from "axios";

import { createEventFeed } from "./eventFeed";
import { createSignInRoutes } from "./signInRoutes";
import { createTableRoutes, NOT_FOUND } from "./tableRoutes";
import { createUsers } from "./users";

// A module in resources/ exports `tables` ({ name: buildRow(fields, user) }) and optionally
// `routes` ({ "GET /path/{id}": handler }). A handler takes (request, api) and returns
// { status?, data }.
const RESOURCES = readdirSync(path.join(__dirname, "resources")).map((fileName) =>
  require(`./resources/${fileName}`),
);
const ROW_BUILDERS = Object.assign({}, ...RESOURCES.map((resource) => resource.tables));
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;

/** An in-memory server for Jest. It applies no business rule: a test scripts each refusal. */
export function createFakeApi() {
  const api = {
    users: createUsers(),
    tables: Object.fromEntries(Object.keys(ROW_BUILDERS).map((name) => [name, []])),
    usersByAccessToken: new Map(),
    /** Each is { route, id, params, body, user, response }. */
    requests: [],
    isReachable: true,
    ...createEventFeed(),
  };
  const handlers = Object.assign(
    createSignInRoutes(),
    ...Object.keys(ROW_BUILDERS).map(createTableRoutes),
    ...RESOURCES.map((resource) => resource.routes),
  );

  api.insertRow = (tableName, fields = {}, user = api.users.bench_sales) => {
    const row = ROW_BUILDERS[tableName](fields, user);
    api.tables[tableName].unshift(row);
    return row;
  };
  /** Replaces the handler of `route`, and returns the previous one. */
  api.setHandler = (route, handler) => {
    const previousHandler = handlers[route];
    handlers[route] = handler;
    return previousHandler;
  };
  api.listRequests = (route) => api.requests.filter((request) => request.route === route);

  function handleRequest(request) {
    if (!request.user && !request.route.includes("/auth/")) {
      return { status: 401, data: { code: "invalid_token", detail: "Sign in again." } };
    }
    return handlers[request.route]?.(request, api) ?? NOT_FOUND;
  }

  api.httpAdapter = async (config) => {
    if (!api.isReachable) throw new AxiosError("Network Error");
    const request = {
      route: `${config.method.toUpperCase()} ${config.url.replace(UUID_PATTERN, "{id}")}`,
      id: config.url.match(UUID_PATTERN)?.[0],
      params: config.params,
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      user: api.usersByAccessToken.get(config.headers.Authorization?.replace("Bearer ", "")),
    };
    api.requests.push(request);
    const { status = 200, data } = await handleRequest(request);
    request.response = { status, data };
    const response = {
      status,
      headers: {},
      data: data instanceof ArrayBuffer ? data : JSON.stringify(data),
    };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
  return api;
}
