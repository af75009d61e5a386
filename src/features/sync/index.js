export { RecordStatusBadge } from "./components/RecordStatusBadge";
export { useRecord, useRecordList } from "./hooks/useRecords";
export { useRecordWriter } from "./hooks/useRecordWriter";
