const API_URL = `http://127.0.0.1:${process.env.E2E_API_PORT}`;

async function sendRequest(method, path, body, headers) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { "Content-Type": "application/json", ...headers },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

function requireSuccess({ status, body }) {
  if (status >= 400) throw new Error(`Unexpected status ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs in over HTTP. get, post and patch return the body, and throw on a refusal. */
export async function createApiClient(company, role) {
  const login = {
    companyCode: company.code,
    email: company.emails[role],
    password: company.password,
  };
  const { accessToken } = requireSuccess(await sendRequest("POST", "/auth/login", login));
  const headers = { Authorization: `Bearer ${accessToken}` };
  const client = {
    sendRequest: (method, path, body) => sendRequest(method, path, body, headers),
    get: (path) => client.sendRequest("GET", path).then(requireSuccess),
    post: (path, body) => client.sendRequest("POST", path, body).then(requireSuccess),
    patch: (path, body) => client.sendRequest("PATCH", path, body).then(requireSuccess),
    createCandidate: (fields) =>
      client.post("/candidates", {
        fullName: "Arjun Rao",
        jobTitle: "Java Developer",
        skills: ["Java", "AWS"],
        experienceYears: 9,
        visa: "H1B",
        location: "Plano, TX",
        rate: 68,
        ...fields,
      }),
  };
  return client;
}
