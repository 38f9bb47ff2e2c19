import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTES = 16;

export function createId(): string {
  // uuid's own generator needs the global `crypto`, which Hermes lacks.
  return createUuid({ random: getRandomBytes(UUID_BYTES) });
}
