// UTC days, the finest unit of time in which shared data is reported.

export const DAY_DURATION_MS = 86_400_000;

/** Returns YYYY-MM-DD. */
export function formatUtcDate(time: number | string | Date): string {
  return new Date(time).toISOString().split('T')[0];
}

export function getUtcDayStart(time: number | string | Date): Date {
  return new Date(formatUtcDate(time));
}
