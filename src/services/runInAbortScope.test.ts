import { runInAbortScope } from './runInAbortScope';

test('aborts the scope when the task settles', async () => {
  const scopeSignal = await runInAbortScope(
    undefined,
    async scope => scope.signal,
  );

  expect(scopeSignal.aborted).toBe(true);
});

test('aborts the scope when the signal aborts', async () => {
  const controller = new AbortController();

  const isAborted = await runInAbortScope(controller.signal, async scope => {
    controller.abort();
    return scope.signal.aborted;
  });

  expect(isAborted).toBe(true);
});
