import { useState } from "react";

import { addDays, getDateString } from "../../../helpers/time";
import { useNow } from "../../../helpers/useNow";
import { useCurrentUser } from "../../session";
import { formatPeriod, getPeriodStart } from "../lib/periods";

/**
 * The state of a PeriodPicker. A period is { unit, offset }, where offset 0 is the current one.
 * `parameters` selects the same period in the API.
 */
export function usePeriodSelection(initialPeriod) {
  const { timeZone, weekStartsOn } = useCurrentUser().company;
  const today = getDateString(useNow(), timeZone);
  const [period, setPeriod] = useState(initialPeriod);
  const { unit, offset } = period;
  const startDate = getPeriodStart(period, today, weekStartsOn);
  return {
    period,
    setPeriod,
    today,
    startDate,
    endDate: addDays(getPeriodStart({ unit, offset: offset + 1 }, today, weekStartsOn), -1),
    isCurrent: offset === 0,
    label: formatPeriod(unit, startDate),
    parameters: { period: unit, date: startDate },
  };
}
