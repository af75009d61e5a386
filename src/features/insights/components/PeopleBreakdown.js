import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Card, EmptyState, TextButton } from "../../../components";
import { formatNumber } from "../../../helpers/format";
import { describePace } from "../lib/insightLabels";
import { MeterRow } from "./MeterRow";

const PAGE_SIZE = 25;

function PersonMeter({ person, selection }) {
  const navigation = useNavigation();
  const { userId, fullName, submissionCount, targetToDate, pace } = person;
  const { label, tone } = describePace(pace, selection.isCurrent);
  const countText = formatNumber(submissionCount);
  return (
    <MeterRow
      label={fullName}
      note={pace && label}
      value={pace ? `${countText} of ${formatNumber(targetToDate)}` : countText}
      ratio={submissionCount / Math.max(targetToDate, 1)}
      tone={tone}
      onPress={() => navigation.navigate("PersonInsights", { userId, period: selection.period })}
    />
  );
}

export function PeopleBreakdown({ people, selection }) {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (people.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="people"
        title="No recruiters yet"
        action={{ label: "Invite a user", onPress: () => navigation.navigate("UserForm") }}
      />
    );
  }
  return (
    <Card>
      {people.slice(0, visibleCount).map((person) => (
        <PersonMeter key={person.userId} person={person} selection={selection} />
      ))}
      {people.length > visibleCount && (
        <TextButton
          label={`Show more (${people.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
