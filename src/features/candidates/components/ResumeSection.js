import { ActivityIndicator } from "react-native";

import {
  ListRow,
  Notice,
  Row,
  RowGroup,
  TextButton,
  useConfirmation,
  useToast,
} from "../../../components";
import { useAttachResume, useOpenResume, useRemoveResume } from "../hooks/useResume";

function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function ResumeSection({ candidate }) {
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const attachment = useAttachResume(candidate);
  const opening = useOpenResume(candidate);
  const removal = useRemoveResume(candidate);
  const { resume } = candidate;
  const isBusy = attachment.isPending || opening.isPending || removal.isPending;
  const spinner = isBusy ? <ActivityIndicator aria-label="Working" /> : undefined;
  const onError = (error) => toast.showError(error.message);

  function attachResume() {
    attachment.mutate(undefined, {
      onSuccess: (attachedResume) => attachedResume && toast.showSuccess("Résumé attached"),
    });
  }

  async function removeResume() {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: "Remove this résumé?",
      message: `${resume.name} will be deleted.`,
      confirmLabel: "Remove résumé",
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(undefined, { onError });
  }

  return (
    <>
      {resume ? (
        <RowGroup>
          <ListRow
            icon="document-text"
            title={resume.name}
            subtitle={`${formatFileSize(resume.sizeBytes)} · Open or share`}
            trailing={spinner}
            disabled={isBusy}
            onPress={() => opening.mutate(undefined, { onError })}
          />
          <Row justify="space-evenly">
            <TextButton label="Replace" disabled={isBusy} onPress={attachResume} />
            <TextButton label="Remove" color="danger" disabled={isBusy} onPress={removeResume} />
          </Row>
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="attach"
            tone="accent"
            title="Attach résumé"
            subtitle="PDF or Word, up to 10 MB"
            trailing={spinner}
            disabled={isBusy}
            onPress={attachResume}
          />
        </RowGroup>
      )}
      {attachment.isError && (
        <Notice
          tone="danger"
          title={attachment.error.fields?.file[0] ?? attachment.error.message}
        />
      )}
    </>
  );
}
