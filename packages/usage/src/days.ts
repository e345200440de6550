const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the UTC day of `epochMs`, as YYYY-MM-DD. Days in this format compare as strings. */
export function getUtcDay(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the UTC day of a valid ISO 8601 timestamp. */
export function getTimestampDay(timestamp: string): string {
  return timestamp.endsWith('Z') ? timestamp.slice(0, 10) : getUtcDay(Date.parse(timestamp));
}

export function addDays(day: string, dayCount: number): string {
  return getUtcDay(Date.parse(day) + dayCount * DAY_MS);
}

/** Returns the number of days from `firstDay` to `lastDay`, both included. */
export function countDays(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS + 1;
}
