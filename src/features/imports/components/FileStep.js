import { AppText, Button, Card, Notice, ScrollContent, TagList } from "../../../components";
import { useCurrentUser } from "../../session";
import { useUploadImport } from "../hooks/useImportWrites";
import { IMPORT_KINDS } from "../lib/importLabels";
import { ImportFrame } from "./ImportFrame";
import { StepSummary } from "./StepSummary";

/** `failedJob` is the previous attempt, when the server could not read its file. */
export function FileStep({ kind, failedJob, onUpload }) {
  const { role } = useCurrentUser();
  const upload = useUploadImport(kind);
  const { heading, icon, tone, requiredColumns, optionalColumns, adminNote } = IMPORT_KINDS[kind];
  const chooseFile = () =>
    upload.mutate(undefined, { onSuccess: (job) => job && onUpload(job.id) });

  return (
    <ImportFrame
      kind={kind}
      stepNumber={1}
      footer={
        <>
          {upload.error && <Notice tone="danger" message={upload.error.message} />}
          {failedJob && !upload.error && (
            <Notice
              tone="danger"
              title={`Couldn't import ${failedJob.fileName}`}
              message={failedJob.failureMessage}
            />
          )}
          <Button
            label={failedJob ? "Choose another file" : "Choose a file"}
            icon="document-attach"
            isBusy={upload.isPending}
            onPress={chooseFile}
          />
        </>
      }
    >
      <ScrollContent>
        <StepSummary
          icon={icon}
          tone={tone}
          title={heading}
          message="Use the file as it is. You'll review it before anything is saved."
        />
        <Card>
          <AppText variant="section">Columns it needs</AppText>
          <TagList tags={requiredColumns} />
          <AppText variant="section">Also read</AppText>
          <TagList tags={optionalColumns} />
        </Card>
        {role === "admin" && <Notice message={adminNote} />}
        <Notice
          tone="success"
          icon="lock-closed"
          message="Columns for passwords, SSNs, passports and birth dates are never imported."
        />
        <AppText variant="secondary" align="center">
          XLSX, XLS, CSV or TSV, up to 10 MB and 50,000 rows
        </AppText>
      </ScrollContent>
    </ImportFrame>
  );
}
