import { coalesceCommands } from './coalesceCommands';

test('sends the first and the latest of overlapping values, in order', async () => {
  const sendValue = jest.fn().mockResolvedValue(undefined);
  const sendCommand = coalesceCommands(sendValue);

  await Promise.all([30, 60, 90, 120].map(value => sendCommand(value)));

  expect(sendValue.mock.calls).toEqual([[30], [120]]);
});

test('rejects only the latest of overlapping calls that fail', async () => {
  const sendCommand = coalesceCommands(
    jest.fn().mockRejectedValue(new Error('Refused')),
  );

  const results = await Promise.allSettled([sendCommand(30), sendCommand(60)]);

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
  ]);
});
