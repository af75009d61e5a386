import { useDispatch } from "react-redux";

import { createRecord, updateRecord } from "../lib/writeActions";

/**
 * The one path for creating and editing the records of `resource`. Both functions resolve once the
 * write is stored on the device. `displayFields` are the values that the server derives and that
 * the pending row needs.
 * @param {import("./useRecords").Resource} resource
 */
export function useRecordWriter(resource) {
  const dispatch = useDispatch();
  return {
    /** Resolves to the id of the new record. */
    createRecord: (fields, displayFields) =>
      dispatch(createRecord(resource, fields, displayFields)),
    updateRecord: (record, changes, displayFields) =>
      dispatch(updateRecord(resource, record, changes, displayFields)),
  };
}
