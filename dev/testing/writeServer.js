import { AxiosError } from "axios";

const RESOURCE_NAMES = ["candidates", "submissions", "interviews"];
const REFERENCE_FIELDS = ["candidateId", "requirementId", "submissionId"];
const MAX_RATE = 500;

function createRefusal(status, code, fieldName) {
  return { status, data: { code, detail: code, fields: fieldName && { [fieldName]: [code] } } };
}

/** The part of a Resource that queueing a write reads. */
export function createTestResource(name) {
  return { name, linkedTopics: [], describeRecord: (record) => record.id };
}

/**
 * Gives `api` the write protocol of server/apps/core/writes.py. With `isManual`, a request waits for
 * answerRequest(outcome): "reply", "lostRequest", "lostReply" or an HTTP status.
 */
export function installWriteServer(api, { isManual = false } = {}) {
  const rowsById = new Map();
  const appliedBodies = [];
  const waitingRequests = [];

  function applyWrite(id, body) {
    if (body.rate > MAX_RATE) return createRefusal(400, "validation_error", "rate");
    const updatedAt = new Date(Math.min(Date.parse(body.updatedAt), Date.now())).toISOString();
    rowsById.set(id, { ...rowsById.get(id), ...body, updatedAt });
    appliedBodies.push(body);
    return { data: rowsById.get(id) };
  }

  function createRow({ body }) {
    if (rowsById.has(body.id)) return { data: rowsById.get(body.id) };
    const invalidName = REFERENCE_FIELDS.find((name) => body[name] && !rowsById.has(body[name]));
    return invalidName ? createRefusal(404, "not_found", invalidName) : applyWrite(body.id, body);
  }

  function updateRow({ id, body }) {
    const row = rowsById.get(id);
    if (!row) return createRefusal(404, "not_found");
    if (appliedBodies.some(({ writeId }) => writeId === body.writeId)) return { data: row };
    return body.updatedAt < row.updatedAt
      ? createRefusal(409, "stale_write")
      : applyWrite(id, body);
  }

  const createHandler = (processRequest) => async (request) => {
    const outcome = isManual
      ? await new Promise((resolve) => waitingRequests.push(resolve))
      : "reply";
    if (outcome === "reply") return processRequest(request);
    if (typeof outcome === "number") return createRefusal(outcome, "server_error");
    if (outcome === "lostReply") processRequest(request);
    throw new AxiosError("Network Error");
  };
  for (const name of RESOURCE_NAMES) {
    api.setHandler(`POST /${name}`, createHandler(createRow));
    api.setHandler(`PATCH /${name}/{id}`, createHandler(updateRow));
  }

  return {
    rowsById,
    appliedBodies,
    waitingRequests,
    answerRequest: (outcome = "reply") => waitingRequests.shift()?.(outcome),
  };
}
