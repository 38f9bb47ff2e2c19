import { ServiceError } from '@/domain/failure';
import { LIMITS } from '@/domain/limits';

export function assertWithinLimit(
  limitName: 'filmCount' | 'directoryCount',
  count: number,
): void {
  if (count > LIMITS[limitName]) {
    throw new ServiceError(
      { kind: 'limitExceeded', limitName },
      `Limit exceeded: ${limitName}=${count}, limit=${LIMITS[limitName]}`,
    );
  }
}
