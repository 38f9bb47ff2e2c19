import { ServiceError } from '@/domain/failure';
import { throwIfAborted } from '@/services/cancellation';

/** Each value of `responsesByUrl` is a body or `{ status, body }`. Any other URL is unreachable. */
export function createStubHttpClient(responsesByUrl) {
  const requests = [];
  return {
    requests,
    async requestText(request) {
      throwIfAborted(request.signal);
      requests.push(request);
      const response = responsesByUrl[request.url];
      if (response === undefined) {
        throw new ServiceError({ kind: 'unreachable' }, `url=${request.url}`);
      }
      const fields =
        typeof response === 'string' ? { body: response } : response;
      return {
        status: 200,
        headers: {},
        body: '',
        finalUrl: request.url,
        ...fields,
      };
    },
  };
}
