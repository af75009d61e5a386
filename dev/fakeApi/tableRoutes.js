export const NOT_FOUND = { status: 404, data: { code: "not_found", detail: "Not found." } };

/** Returns the fields that the server adds to every row. */
export function buildRowMetadata(user) {
  const now = new Date().toISOString();
  return { id: crypto.randomUUID(), companyId: user.companyId, createdAt: now, updatedAt: now };
}

export function createTableRoutes(tableName) {
  const findRow = (api, id) => api.tables[tableName].find((row) => row.id === id);
  return {
    [`GET /${tableName}`]: (request, api) => ({
      data: { results: api.tables[tableName], next: null },
    }),
    [`POST /${tableName}`]: ({ body, user }, api) => {
      const row = findRow(api, body.id);
      return row ? { data: row } : { status: 201, data: api.insertRow(tableName, body, user) };
    },
    [`GET /${tableName}/{id}`]: ({ id }, api) => {
      const row = findRow(api, id);
      return row ? { data: row } : NOT_FOUND;
    },
    [`PATCH /${tableName}/{id}`]: ({ id, body }, api) => {
      const row = findRow(api, id);
      return row ? { data: Object.assign(row, body) } : NOT_FOUND;
    },
    [`DELETE /${tableName}/{id}`]: ({ id }, api) => {
      api.tables[tableName] = api.tables[tableName].filter((row) => row.id !== id);
      return { status: 204 };
    },
  };
}
