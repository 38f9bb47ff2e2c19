const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const BYTE_UNIT_FACTOR = 1000;

/** Formats 4_200_000_000 as "4.2 GB", in the decimal units that phones use. */
export function formatBytes(byteCount: number): string {
  let value = byteCount / BYTE_UNIT_FACTOR;
  let unitIndex = 0;
  while (
    Math.round(value) >= BYTE_UNIT_FACTOR &&
    unitIndex < BYTE_UNITS.length - 1
  ) {
    value /= BYTE_UNIT_FACTOR;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex >= BYTE_UNITS.indexOf('GB') ? 1 : 0;
  return `${Number(value.toFixed(fractionDigits))} ${BYTE_UNITS[unitIndex]}`;
}

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats (2000, 'film') as "2,000 films". */
export function formatCount(count: number, singularNoun: string): string {
  const noun = count === 1 ? singularNoun : `${singularNoun}s`;
  return `${formatNumber(count)} ${noun}`;
}

/** Formats 117 as "1 h 57 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats 5_730 as "1 h 36 min left". A started minute counts as a whole one. */
export function formatTimeLeft(remainingSec: number): string {
  return `${formatMinutes(Math.max(1, Math.ceil(remainingSec / 60)))} left`;
}

/** Formats [1979, undefined, '4.2 GB'] as "1979 · 4.2 GB". */
export function joinCaptionParts(
  parts: (string | number | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatTitleWithYear(film: {
  title: string;
  year?: number;
}): string {
  return film.year ? `${film.title} (${film.year})` : film.title;
}

/** Formats 5_590 as "1:33:10" and 65 as "1:05". */
export function formatPosition(positionSec: number): string {
  const totalSeconds = Math.max(0, Math.floor(positionSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${minutes.padStart(2, '0')}:${seconds}`;
}

/** Formats 7_200_000 as "2 hours ago". */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${formatCount(minutes, 'minute')} ago`;
  if (hours < 24) return `${formatCount(hours, 'hour')} ago`;
  return `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}
