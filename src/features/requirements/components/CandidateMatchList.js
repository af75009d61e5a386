import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { spacing } from "../../../assets/theme";
import {
  Avatar,
  Badge,
  Button,
  CardListSkeleton,
  EmptyState,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
} from "../../../components";
import { formatRate, joinParts } from "../../../helpers/format";
import { formatExperience } from "../../candidates";
import { useCandidateMatches } from "../hooks/useRequirementQueries";

function CandidateMatchRow({ match, requirement, onSubmit }) {
  const navigation = useNavigation();
  const { candidate, sharedSkills, isSubmitted } = match;
  const profileText = joinParts(
    `${sharedSkills.length} of ${requirement.skills.length} skills`,
    formatExperience(candidate.experienceYears),
    candidate.rate != null && formatRate(candidate.rate),
  );
  const submitButton = onSubmit && (
    <Button
      isCompact
      variant="tonal"
      label="Submit"
      aria-label={`Submit ${candidate.fullName}`}
      onPress={() => onSubmit(candidate.id)}
    />
  );
  return (
    <Row gap="none" style={styles.row}>
      <ListRow
        leading={<Avatar name={candidate.fullName} />}
        title={candidate.fullName}
        subtitle={`${profileText}\n${sharedSkills.join(", ")}`}
        onPress={() => navigation.push("CandidateDetail", { candidateId: candidate.id })}
        trailing={false}
        style={styles.profile}
      />
      {isSubmitted ? <Badge icon="checkmark" tone="success" label="Sent" /> : submitButton}
    </Row>
  );
}

/** Each row offers `onSubmit(candidateId)`, when it is given. */
export function CandidateMatchList({ requirement, onSubmit }) {
  const query = useCandidateMatches(requirement.id);
  return (
    <QueryContent query={query} skeleton={<CardListSkeleton cardCount={2} />}>
      {({ matches }) =>
        matches.length === 0 ? (
          <EmptyState
            isCompact
            icon="people"
            title="No matching candidates"
            message="Your candidates show up here when they share a skill with this job."
          />
        ) : (
          <RowGroup>
            {matches.map((match) => (
              <CandidateMatchRow
                key={match.candidate.id}
                match={match}
                requirement={requirement}
                onSubmit={onSubmit}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
  profile: { flex: 1 },
});
