import type { FilmUserData } from './filmUserData';
import { formatPosition, formatTimeLeft } from './formatting';

const WATCHED_FRACTION = 0.9;
/** A film stopped earlier than this starts from the beginning next time. */
const MIN_RESUME_POSITION_SEC = 10;

export const NO_RESUME_POSITION: FilmUserData = {
  positionSec: undefined,
  durationSec: undefined,
  playedAt: undefined,
};

export function isWatchedPosition(
  positionSec: number,
  durationSec: number | undefined,
): boolean {
  return !!durationSec && positionSec / durationSec > WATCHED_FRACTION;
}

/** Returns the user data that makes a film resume at `positionSec`. */
export function createResumePosition(
  positionSec: number,
  durationSec: number | undefined,
  playedAt: number,
): FilmUserData {
  return positionSec < MIN_RESUME_POSITION_SEC
    ? NO_RESUME_POSITION
    : { positionSec: Math.floor(positionSec), durationSec, playedAt };
}

export function getPlayedFraction({
  positionSec = 0,
  durationSec,
}: Pick<FilmUserData, 'positionSec' | 'durationSec'>): number {
  return durationSec ? Math.min(1, positionSec / durationSec) : 0;
}

/** Formats as "1 h 36 min left", or as "Stopped at 12:30" if the duration is unknown. */
export function describeResumePosition({
  positionSec = 0,
  durationSec,
}: FilmUserData): string {
  return durationSec
    ? formatTimeLeft(durationSec - positionSec)
    : `Stopped at ${formatPosition(positionSec)}`;
}
