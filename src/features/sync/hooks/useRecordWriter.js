import { useQueryClient } from "@tanstack/react-query";

import { httpClient } from "../../../api/httpClient";
import { invalidateTopics } from "../../../api/queryClient";
import { useServices } from "../../../services";

/**
 * The one path for creating and editing the records of `resource`.
 * @param {import("./useRecords").Resource} resource
 */
export function useRecordWriter(resource) {
  const { crypto } = useServices();
  const queryClient = useQueryClient();
  const topics = [resource.name, ...resource.linkedTopics];
  return {
    /** Resolves to the id of the new record. */
    async createRecord(fields) {
      const metadata = { id: crypto.createId(), updatedAt: new Date().toISOString() };
      await httpClient.post(`/${resource.name}`, { ...fields, ...metadata });
      invalidateTopics(queryClient, topics);
      return metadata.id;
    },
    async updateRecord(record, changes) {
      if (Object.keys(changes).length === 0) return;
      const metadata = { writeId: crypto.createId(), updatedAt: new Date().toISOString() };
      await httpClient.patch(`/${resource.name}/${record.id}`, { ...changes, ...metadata });
      invalidateTopics(queryClient, topics);
    },
  };
}
