import { readdirSync } from "node:fs";

import { getDateString } from "../../../src/helpers/time";
import { buildRankingRow, buildWeekTrend, NO_ACTIVITY } from "./reports";

export function buildHomeFields({ user }) {
  const fields = {
    companyDate: getDateString(new Date(), user.company.timeZone),
    missingOutcomeCount: 0,
  };
  if (user.role === "admin") return { ...fields, teamToday: NO_ACTIVITY };
  return {
    ...fields,
    weeklySubmissionCount: 0,
    weeklySubmissionTarget: user.weeklySubmissionTarget,
    weeklyRanking: buildRankingRow(user),
    weeklyTrend: buildWeekTrend(user),
  };
}

export const routes = {
  "GET /home": (request, api) => {
    const sections = readdirSync(__dirname).map((fileName) =>
      require(`./${fileName}`).buildHomeFields?.(request, api),
    );
    return { data: Object.assign({}, ...sections) };
  },
};
