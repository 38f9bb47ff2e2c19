const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** H+:MM:SS, optionally with a decimal (".250") or a common (".1/4") fraction. */
const DURATION = /^\+?(\d{1,5}):(\d\d?):(\d\d?)(?:(\.\d+)|\.\d+\/\d+)?$/;

/** Returns seconds, or undefined for any other text, such as "NOT_IMPLEMENTED". */
export function parseDuration(text: string | undefined): number | undefined {
  const match = DURATION.exec(text?.trim() ?? '');
  if (!match) return undefined;
  const [, hours, minutes, seconds, fraction = 0] = match;
  return (
    Number(hours) * SECONDS_PER_HOUR +
    Number(minutes) * SECONDS_PER_MINUTE +
    Number(seconds) +
    Number(fraction)
  );
}

/** Formats `durationSec` as HH:MM:SS, rounded down. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, durationSec);
  return [
    totalSec / SECONDS_PER_HOUR,
    (totalSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE,
    totalSec % SECONDS_PER_MINUTE,
  ]
    .map(value => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
}
