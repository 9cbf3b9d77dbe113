// Dates, times and durations as the user reads them, in the local time zone.
import { differenceInCalendarDays, format } from 'date-fns';

export function formatDate(timeMs: number): string {
  return format(timeMs, 'd MMM yyyy');
}

export function formatDateTime(timeMs: number): string {
  return format(timeMs, 'd MMM yyyy, HH:mm');
}

export function formatTime(timeMs: number): string {
  return format(timeMs, 'HH:mm');
}

export function formatTimeWithSeconds(timeMs: number): string {
  return format(timeMs, 'HH:mm:ss');
}

export function formatDayHeading(timeMs: number, nowMs: number): string {
  const ageDays = differenceInCalendarDays(nowMs, timeMs);
  return ['Today', 'Yesterday'][ageDays] ?? format(timeMs, 'EEEE d MMMM yyyy');
}

function splitDuration(durationMs: number): [number, number, number] {
  const totalSec = Math.max(0, Math.floor(durationMs / 1000));
  return [
    Math.floor(totalSec / 3600),
    Math.floor(totalSec / 60) % 60,
    totalSec % 60,
  ];
}

/** Returns "4:05" or "1:04:05". */
export function formatTimer(durationMs: number): string {
  const [hours, minutes, seconds] = splitDuration(durationMs);
  const padPart = (part: number): string => String(part).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padPart(minutes)}:${padPart(seconds)}`
    : `${minutes}:${padPart(seconds)}`;
}

/** Returns "45 s", "12 min" or "1 h 4 min". */
export function formatDuration(durationMs: number): string {
  const [hours, minutes, seconds] = splitDuration(durationMs);
  if (hours > 0) {
    return `${hours} h ${minutes} min`;
  }
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}
