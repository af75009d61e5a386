import { isRecordGone, QueryScrollContent } from "../../components";
import {
  FileStep,
  ImportFrame,
  isImportRunning,
  ProgressStep,
  ResultStep,
  ReviewStep,
  useImport,
} from "../../features/imports";

/** Starts an import of `kind`, or resumes the one of `importId`. */
export function ImportScreen({ navigation, route }) {
  const { kind, importId } = route.params;
  const query = useImport(importId);
  const job = query.data;
  const openImport = (id) => navigation.setParams({ importId: id });

  if (!importId || job?.status === "failed") {
    return <FileStep kind={kind} failedJob={job} onUpload={openImport} />;
  }
  if (!job || isRecordGone(query)) {
    return (
      <ImportFrame kind={kind}>
        <QueryScrollContent query={query} />
      </ImportFrame>
    );
  }
  // The review stays on screen while a changed option is checked.
  if (job.preview && job.status !== "importing") {
    return <ReviewStep query={query} onDiscard={() => openImport(undefined)} />;
  }
  return isImportRunning(job) ? <ProgressStep query={query} /> : <ResultStep job={job} />;
}
