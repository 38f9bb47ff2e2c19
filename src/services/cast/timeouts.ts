import { SOURCE_TIMEOUT_MS } from '@/domain/limits';

const INITIAL_BUFFERING_MS = 15_000;

/** A receiver waits for the NAS to spin up, then fills its buffer. */
export const LOAD_TIMEOUT_MS = SOURCE_TIMEOUT_MS + INITIAL_BUFFERING_MS;
