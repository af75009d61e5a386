import { NOT_FOUND } from "../tableRoutes";

const INVITE_CODE = "K7QM2XWD";

function buildAdminUser(user) {
  return {
    officeName: user.office?.name ?? null,
    hasCustomTarget: false,
    inviteStatus: "accepted",
    ...user,
  };
}

function createUserHandler(handleUser) {
  return (request, api) => {
    const user = Object.values(api.users).find(({ id }) => id === request.id);
    return user ? { data: buildAdminUser(handleUser(user, request.body)) } : NOT_FOUND;
  };
}

export const tables = {};

export const routes = {
  "GET /admin/users": (request, api) => ({
    data: { results: Object.values(api.users).map(buildAdminUser), next: null },
  }),
  "POST /admin/users": ({ body, user: admin }, api) => {
    const storedUser = api.users[body.id];
    if (storedUser) return { data: buildAdminUser({ ...storedUser, inviteCode: null }) };
    const user = { ...admin, ...body, inviteStatus: "pending" };
    api.users[body.id] = user;
    return { status: 201, data: buildAdminUser({ ...user, inviteCode: INVITE_CODE }) };
  },
  "GET /admin/users/{id}": createUserHandler((user) => user),
  "PATCH /admin/users/{id}": createUserHandler((user, changes) => Object.assign(user, changes)),
  "POST /admin/users/{id}/resend-invite": createUserHandler((user) => ({
    ...user,
    inviteCode: INVITE_CODE,
  })),
  "GET /admin/users/{id}/open-work": ({ id }, api) => ({
    data: {
      candidateCount: api.tables.candidates.filter(({ ownerId }) => ownerId === id).length,
      interviewCount: 0,
      requirementCount: 0,
    },
  }),
  "GET /admin/offices": () => ({ data: { results: [], next: null } }),
  "GET /admin/company": ({ user }) => ({ data: user.company }),
  "PATCH /admin/company": ({ body, user }) => ({ data: Object.assign(user.company, body) }),
  "POST /me/password": () => ({ status: 204 }),
  "POST /diagnostics": () => ({ status: 204 }),
};
