import { useState } from "react";

import {
  Button,
  Column,
  IconButton,
  isRecordGone,
  QueryScrollContent,
  Screen,
  SectionHeader,
  SegmentedControl,
} from "../../components";
import { SendFeedbackButton } from "../../features/feedback";
import {
  CandidateMatchList,
  RequirementCard,
  RequirementDetails,
  RequirementStatusChoice,
  useRequirement,
} from "../../features/requirements";
import { RequirementSubmissions } from "../../features/submissions";
import { createOptions, joinParts } from "../../helpers/format";

const TABS = createOptions({ matches: "Matches", submissions: "Submissions", details: "Details" });

export function RequirementDetailScreen({ navigation, route }) {
  const { requirementId } = route.params;
  const query = useRequirement(requirementId);
  const [tab, setTab] = useState("matches");
  const isLoaded = query.data !== undefined && !isRecordGone(query);
  const isOpen = isLoaded && query.data.status === "open";
  const openForm = () => navigation.navigate("RequirementForm", { requirementId });
  const logSubmission = (candidateId) =>
    navigation.navigate("SubmissionForm", { requirementId, candidateId });

  return (
    <Screen
      title="Requirement"
      action={
        isLoaded && <IconButton icon="create-outline" label="Edit requirement" onPress={openForm} />
      }
      footer={
        isOpen && <Button label="Log submission" icon="paper-plane" onPress={logSubmission} />
      }
    >
      <QueryScrollContent query={query}>
        {(requirement) => (
          <>
            <RequirementCard requirement={requirement} isExpanded />
            <Column gap="xs">
              <SectionHeader title="Status" />
              <RequirementStatusChoice requirement={requirement} />
            </Column>
            <SegmentedControl options={TABS} value={tab} onChange={setTab} />
            {tab === "matches" && (
              <CandidateMatchList
                requirement={requirement}
                onSubmit={isOpen ? logSubmission : undefined}
              />
            )}
            {tab === "submissions" && <RequirementSubmissions requirement={requirement} />}
            {tab === "details" && (
              <>
                <RequirementDetails requirement={requirement} />
                <SendFeedbackButton
                  toId={requirement.assigneeIds[0] ?? requirement.createdById}
                  targetType="requirement"
                  targetId={requirementId}
                  targetLabel={joinParts(requirement.jobTitle, requirement.client)}
                />
              </>
            )}
          </>
        )}
      </QueryScrollContent>
    </Screen>
  );
}
