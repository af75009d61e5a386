import { useQuery } from "@tanstack/react-query";

import { usePagedQuery } from "../../../api/usePagedQuery";

/**
 * Describes a kind of record that is edited offline.
 * @typedef {object} Resource
 * @property {string} name The route, the topic and the first element of the query keys.
 * @property {string[]} linkedTopics The other topics that a write changes.
 * @property {(parameters: object) => Promise<object>} fetchPage
 * @property {(id: string) => Promise<object>} fetchRecord
 * @property {(record: object, filters: object, user: object) => boolean} matchesFilters
 *   Whether an unsent record belongs in the list for `filters`.
 * @property {(first: object, second: object, filters: object) => number} compareRecords
 *   The order of that list.
 * @property {(record: object) => string} describeRecord The title of a queued write.
 */

/** @param {Resource} resource */
export function useRecordList(resource, filters, queryOptions) {
  const queryKey = [resource.name, "list"];
  return usePagedQuery({ queryKey, filters, fetchPage: resource.fetchPage, ...queryOptions });
}

/** @param {Resource} resource */
export function useRecord(resource, id) {
  return useQuery({
    queryKey: [resource.name, "detail", id],
    queryFn: () => resource.fetchRecord(id),
    enabled: Boolean(id),
  });
}
