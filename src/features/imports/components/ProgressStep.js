import { Card, RefetchErrorNotice, ScrollContent } from "../../../components";
import { IMPORT_STATUSES } from "../lib/importLabels";
import { ImportFrame } from "./ImportFrame";
import { ImportProgress } from "./ImportProgress";
import { StepSummary } from "./StepSummary";

export function ProgressStep({ query }) {
  const job = query.data;
  return (
    <ImportFrame
      kind={job.kind}
      fileName={job.fileName}
      stepNumber={job.status === "checking" ? 2 : 3}
    >
      <ScrollContent>
        <StepSummary
          icon="hourglass"
          tone="accent"
          title={IMPORT_STATUSES[job.status].progressTitle}
          message="You can leave this screen. It carries on, and you'll find it under Recent imports."
        />
        <Card>
          <ImportProgress job={job} />
        </Card>
        <RefetchErrorNotice query={query} />
      </ScrollContent>
    </ImportFrame>
  );
}
