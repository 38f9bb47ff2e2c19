import { ServiceError } from '@/domain/failure';
import { LIMITS } from '@/domain/limits';

export function assertWithinLimit(
  limitName: 'filmCount' | 'directoryCount',
  count: number,
  maxCount: number = LIMITS[limitName],
): void {
  if (count > maxCount) {
    throw new ServiceError(
      { kind: 'limitExceeded', limitName },
      `Limit exceeded: limitName=${limitName}, count=${count}, maxCount=${maxCount}`,
    );
  }
}
