import { ApiError } from "../../../api/ApiError";
import { httpClient } from "../../../api/httpClient";

/** @param {import("../lib/queuedWrites").QueuedWrite} write */
export async function sendWrite({ operation, resourceName, recordId, writeId, updatedAt, fields }) {
  const record =
    operation === "create"
      ? await httpClient.post(`/${resourceName}`, { ...fields, id: recordId, updatedAt })
      : await httpClient.patch(`/${resourceName}/${recordId}`, { ...fields, writeId, updatedAt });
  // A proxy can answer 200 with a page of its own.
  if (record?.id !== recordId) throw new ApiError();
  return record;
}
