export const ALIEN = {
  url: 'http://192.168.1.20/Alien%20(1979).mp4',
  headers: {},
  mimeType: 'video/mp4',
  title: 'Alien',
  startPositionSec: 0,
};
export const HEAT = {
  ...ALIEN,
  url: 'http://192.168.1.20/Heat.mp4',
  title: 'Heat',
};
export const OTHER_SENDER_URL = 'http://192.168.1.99/other.mp4';

const TIME_STEP_MS = 50;
const MAX_STEP_COUNT = 10_000;

/** Advances the fake timers until `promise` settles, and settles as it does. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  for (let stepCount = 0; !isSettled; stepCount++) {
    if (stepCount === MAX_STEP_COUNT) {
      throw new Error(`The promise did not settle: stepCount=${stepCount}`);
    }
    await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
  }
  return promise;
}

export function advanceSeconds(durationSec) {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}

/** `finalEvents` holds only the events that end playback: `ended`, `stopped` and `failed`. */
export function recordEvents(protocol) {
  const events = [];
  const finalEvents = [];
  protocol.subscribe(event => {
    events.push(event);
    if (['stopped', 'failed'].includes(event.type) || event.state === 'ended') {
      finalEvents.push(event);
    }
  });
  const getLastEvent = type => events.findLast(event => event.type === type);
  return { events, finalEvents, getLastEvent };
}

export function createFailedEvent(kind) {
  return { type: 'failed', failure: { kind } };
}
