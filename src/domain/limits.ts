export const BYTES_PER_MB = 1_000_000;

export const LIMITS = {
  filmCount: 50_000,
  directoryCount: 50_000,
  listingBytes: 50 * BYTES_PER_MB,
  nfoBytes: 1 * BYTES_PER_MB,
  imageBytes: 20 * BYTES_PER_MB,
  /** Every other response: device descriptions, TV commands, the movie database. */
  responseBytes: 5 * BYTES_PER_MB,
} as const;

export type LimitName = keyof typeof LIMITS;

/** A scan skips the directories that lie more levels than this below the source. */
export const MAX_DIRECTORY_DEPTH = 8;

/** A NAS in standby needs up to 20 s to spin up, so this timeout exceeds that. */
export const SOURCE_TIMEOUT_MS = 30_000;
