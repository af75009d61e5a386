// US abbreviations are the same all year.
const TIME_ZONES = {
  "America/New_York": { name: "Eastern", abbreviation: "ET" },
  "America/Chicago": { name: "Central", abbreviation: "CT" },
  "America/Denver": { name: "Mountain", abbreviation: "MT" },
  "America/Phoenix": { name: "Arizona", abbreviation: "AZ" },
  "America/Los_Angeles": { name: "Pacific", abbreviation: "PT" },
  "America/Anchorage": { name: "Alaska", abbreviation: "AKT" },
  "Pacific/Honolulu": { name: "Hawaii", abbreviation: "HT" },
  "Asia/Kolkata": { name: "India", abbreviation: "IST" },
  "Asia/Karachi": { name: "Pakistan", abbreviation: "PKT" },
  "Asia/Manila": { name: "Philippine", abbreviation: "PHT" },
  "America/Mexico_City": { name: "Mexico City", abbreviation: "CDMX" },
  "Europe/London": { name: "UK", abbreviation: "UK" },
};

// Other names that devices report for the zones above.
const ALIASES = {
  "America/Boise": "America/Denver",
  "America/Detroit": "America/New_York",
  "America/Indiana/Indianapolis": "America/New_York",
  "America/Kentucky/Louisville": "America/New_York",
  "America/Toronto": "America/New_York",
  "Asia/Calcutta": "Asia/Kolkata",
  "US/Arizona": "America/Phoenix",
  "US/Central": "America/Chicago",
  "US/Eastern": "America/New_York",
  "US/Mountain": "America/Denver",
  "US/Pacific": "America/Los_Angeles",
};

export function normalizeTimeZone(timeZone) {
  return ALIASES[timeZone] ?? timeZone;
}

/** Returns { name, abbreviation }. An unlisted zone is named after its city. */
export function describeTimeZone(timeZone) {
  const city = timeZone.split("/").at(-1).replaceAll("_", " ");
  return TIME_ZONES[normalizeTimeZone(timeZone)] ?? { name: city, abbreviation: city };
}

export function formatTimeZone(timeZone) {
  return `${describeTimeZone(timeZone).name} Time`;
}

/** Returns picker options for the listed zones and for `currentTimeZone`. */
export function createTimeZoneOptions(currentTimeZone) {
  const timeZones = new Set([...Object.keys(TIME_ZONES), currentTimeZone]);
  return [...timeZones].map((value) => ({ value, label: formatTimeZone(value) }));
}
