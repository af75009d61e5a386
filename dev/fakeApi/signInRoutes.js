import demoLogins from "../demo/logins.json";

function createRefusal(status, code, detail) {
  return { status, data: { code, detail } };
}

export function createSignInRoutes() {
  const usersByRefreshToken = new Map();

  function issueTokens(user, api) {
    const tokens = { accessToken: crypto.randomUUID(), refreshToken: crypto.randomUUID() };
    api.usersByAccessToken.set(tokens.accessToken, user);
    usersByRefreshToken.set(tokens.refreshToken, user);
    return tokens;
  }

  return {
    "POST /auth/company-code": ({ body }, api) => {
      const { code, name } = api.users.admin.company;
      if (body.code === code) return { data: { name } };
      return createRefusal(404, "company_not_found", "Company code not recognised");
    },
    "GET /auth/sign-up": () => ({ data: { isAvailable: false } }),
    "POST /auth/login": ({ body }, api) => {
      const user = Object.values(api.users).find(({ email }) => email === body.email);
      if (user && body.password === demoLogins.password) {
        return { data: { ...issueTokens(user, api), user } };
      }
      return createRefusal(401, "invalid_credentials", "Email or password is incorrect.");
    },
    "POST /auth/refresh": ({ body }, api) => {
      const user = usersByRefreshToken.get(body.refreshToken);
      if (user) return { data: issueTokens(user, api) };
      return createRefusal(401, "invalid_token", "Your session has ended. Sign in again.");
    },
    "POST /auth/logout": ({ body }) => {
      usersByRefreshToken.delete(body.refreshToken);
      return { status: 204 };
    },
    "GET /me": ({ user }) => ({ data: user }),
    "GET /colleagues": (request, api) => ({
      data: { results: Object.values(api.users), next: null },
    }),
  };
}
