import { formatCount, getInitials, joinParts } from "../../../helpers/format";

const ORDINAL_SUFFIXES = { 1: "st", 2: "nd", 3: "rd" };

export function hasActivity(row) {
  return row.submissionCount + row.interviewCount + row.placementCount > 0;
}

export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${isTeen ? "th" : (ORDINAL_SUFFIXES[number % 10] ?? "th")}`;
}

/** "Priya N." */
export function formatShortName(fullName) {
  const [firstName] = fullName.split(/\s+/);
  const [, lastInitial] = getInitials(fullName);
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

/** "2 pts behind 3rd". */
export function formatGap({ rank, pointsBehind }) {
  if (rank === 1) return "In the lead";
  const nextRank = formatOrdinal(rank - 1);
  if (pointsBehind === 0) return `Tied with ${nextRank}`;
  return `${formatCount(pointsBehind, "pt")} behind ${nextRank}`;
}

export function formatStanding(row) {
  return hasActivity(row) ? joinParts(`Rank ${row.rank}`, formatGap(row)) : "Not ranked yet";
}

export function formatActivity(row) {
  return joinParts(
    formatCount(row.submissionCount, "sub"),
    formatCount(row.interviewCount, "interview"),
    `${row.placementCount} placed`,
  );
}

/** The whole row as one sentence, for a screen reader. */
export function describeRow(row, isOwn) {
  const direction = row.rankChange > 0 ? "up" : "down";
  const parts = [
    `Rank ${row.rank}`,
    isOwn ? `${row.fullName} (you)` : row.fullName,
    formatCount(row.points, "point"),
    formatCount(row.submissionCount, "submission"),
    formatCount(row.interviewCount, "interview"),
    formatCount(row.placementCount, "placement"),
    row.rankChange && `${direction} ${formatCount(Math.abs(row.rankChange), "rank")}`,
    isOwn && hasActivity(row) && formatGap(row),
  ];
  return parts.filter(Boolean).join(", ");
}
