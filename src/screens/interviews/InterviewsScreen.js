import { useCallback, useState } from "react";

import {
  AddButton,
  EmptyState,
  NoMatchState,
  PagedList,
  Screen,
  SegmentedControl,
  useFilters,
} from "../../components";
import { ExportButton } from "../../features/exports";
import { InterviewCard, InterviewFilters, useInterviewList } from "../../features/interviews";
import { formatDayHeading, getDateString, getDeviceTimeZone } from "../../helpers/time";
import { describeTimeZone } from "../../helpers/timeZones";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];
const ALL_PERIODS_OPTION = { value: "all", label: "All" };
const EMPTY_TITLES = {
  upcoming: "No upcoming interviews",
  past: "No past interviews",
  all: "No interviews yet",
};

/** A link with filters, such as a date range, can select upcoming and past interviews together. */
function getInitialPeriod({ period, ...filters }) {
  if (period) return period;
  if (filters.needsOutcome) return "past";
  return Object.keys(filters).length > 0 ? "all" : "upcoming";
}

export function InterviewsScreen({ navigation, route }) {
  const initialPeriod = getInitialPeriod(route.params ?? {});
  const [period, setPeriod] = useState(initialPeriod);
  const { filters, hasFilters, updateFilters, clearFilters } = useFilters({
    ...route.params,
    period: undefined,
  });
  const listFilters = period === "all" ? filters : { ...filters, period };
  const query = useInterviewList(listFilters);
  const periodOptions =
    initialPeriod === "all" ? [ALL_PERIODS_OPTION, ...PERIOD_OPTIONS] : PERIOD_OPTIONS;
  const openForm = () => navigation.navigate("InterviewForm");
  const renderInterview = useCallback(
    (interview) => (
      <InterviewCard
        interview={interview}
        showDate={false}
        onPress={() => navigation.navigate("InterviewDetail", { interviewId: interview.id })}
      />
    ),
    [navigation],
  );

  function selectPeriod(selectedPeriod) {
    setPeriod(selectedPeriod);
    if (selectedPeriod === "upcoming")
      updateFilters({ needsOutcome: undefined, outcome: undefined });
  }

  return (
    <Screen
      title="Interviews"
      subtitle={`Your time zone: ${describeTimeZone(getDeviceTimeZone()).name}`}
      action={
        <>
          <ExportButton kind="interviews" filters={listFilters} />
          <AddButton label="New interview" onPress={openForm} />
        </>
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <SegmentedControl options={periodOptions} value={period} onChange={selectPeriod} />
            <InterviewFilters period={period} filters={filters} onChange={updateFilters} />
          </>
        }
        getSectionTitle={(interview) => formatDayHeading(getDateString(interview.startsAt))}
        renderRow={renderInterview}
        emptyState={
          hasFilters ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="calendar"
              title={EMPTY_TITLES[period]}
              message="Each interview shows in its own time zone and yours, with a reminder 30 minutes before."
              action={{ label: "Schedule interview", icon: "add", onPress: openForm }}
            />
          )
        }
      />
    </Screen>
  );
}
