import { useState } from "react";

import {
  Button,
  IconButton,
  isRecordGone,
  QueryScrollContent,
  Row,
  Screen,
} from "../../components";
import { CandidateContactButtons, useCandidate } from "../../features/candidates";
import { useCurrentUser } from "../../features/session";
import { CandidateTabs } from "./CandidateTabs";

export function CandidateDetailScreen({ navigation, route }) {
  const { candidateId } = route.params;
  const query = useCandidate(candidateId);
  const canEdit = useCurrentUser().role !== "support";
  const [tab, setTab] = useState(canEdit ? "submissions" : "interviews");

  if (!query.data || isRecordGone(query)) {
    return (
      <Screen title="Candidate">
        <QueryScrollContent query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Candidate"
      action={
        <Row gap="none">
          <CandidateContactButtons candidate={query.data} />
          {canEdit && (
            <IconButton
              icon="create-outline"
              label="Edit candidate"
              onPress={() => navigation.navigate("CandidateForm", { candidateId })}
            />
          )}
        </Row>
      }
      footer={
        canEdit && (
          <Button
            label="Log submission"
            icon="paper-plane"
            onPress={() => navigation.navigate("SubmissionForm", { candidateId })}
          />
        )
      }
    >
      <CandidateTabs query={query} tab={tab} onTabChange={setTab} />
    </Screen>
  );
}
