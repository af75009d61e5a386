function getSalutation(wallTime) {
  if (wallTime < "04:00" || wallTime >= "17:00") return "Good evening";
  return wallTime < "12:00" ? "Good morning" : "Good afternoon";
}

/** "Good morning, Maya", or "Hi, Maya" when that is longer than `maxLength`. */
export function formatGreeting(fullName, wallTime, maxLength) {
  const [firstName] = fullName.split(/\s+/);
  const greeting = `${getSalutation(wallTime)}, ${firstName}`;
  return greeting.length <= maxLength ? greeting : `Hi, ${firstName}`;
}

export function formatTargetProgress(count, target) {
  if (count < target) return `${target - count} to go`;
  return count === target ? "Target reached" : `${count - target} over target`;
}
