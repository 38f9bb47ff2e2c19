// On the phone, axios sends its requests through XMLHttpRequest.
import { startHttpServer } from '@test/support/startHttpServer';

class FakeXmlHttpRequest extends EventTarget {
  open() {}
  abort() {}
  send() {
    for (const loaded of [1000, 1_000_001]) {
      this.dispatchEvent(Object.assign(new Event('progress'), { loaded }));
    }
  }
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
});
afterEach(() => {
  jest.useRealTimers();
  delete globalThis.XMLHttpRequest;
});

test('stops at the first progress event above the limit', async () => {
  // axios looks for XMLHttpRequest when it is imported.
  const { axiosHttpClient } = jest.requireActual('./axiosHttpClient');

  const request = axiosHttpClient.requestText({
    url: await startHttpServer((_, response) => response.end()),
    timeoutMs: 20_000,
    limitName: 'nfoBytes',
  });

  await expect(request).rejects.toHaveProperty('failure.kind', 'limitExceeded');
});
