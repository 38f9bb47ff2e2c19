import {
  advanceSeconds,
  ALIEN,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  createNativeDevice,
  LOUNGE_TV,
  setUpGoogleCast,
} from '@test/support/cast/setUpGoogleCast';

async function listDevices(nativeDevices) {
  const { sdk, protocol } = setUpGoogleCast();
  sdk.devices = nativeDevices;
  return new Promise(resolve => protocol.subscribeToDevices(resolve));
}

function setUpNativeSelection() {
  const context = setUpGoogleCast();
  const selectedIds = [];
  context.protocol.subscribeToNativeSelection(({ id }) => selectedIds.push(id));
  return { ...context, selectedIds };
}

test('lists each receiver that has video output once', async () => {
  const devices = await listDevices([
    createNativeDevice('tv'),
    createNativeDevice('speaker', { capabilities: ['AudioOut'] }),
    createNativeDevice('tv'),
  ]);

  expect(devices).toEqual([
    {
      id: 'tv',
      protocol: 'googleCast',
      name: 'TV',
      host: '192.168.1.30',
      modelName: 'Chromecast',
    },
  ]);
});

test.each([
  ['/192.168.1.30', '192.168.1.30'],
  ['tv.lan/192.168.1.30', '192.168.1.30'],
  [undefined, ''],
])('reads the native address %s as the host "%s"', async (ipAddress, host) => {
  expect(
    await listDevices([createNativeDevice('tv', { ipAddress })]),
  ).toMatchObject([{ host }]);
});

test('starts discovery, which iOS does not start by itself', () => {
  const { sdk, protocol } = setUpGoogleCast();

  protocol.subscribeToDevices(() => {});

  expect(sdk.getCallArguments('startDiscovery')).toHaveLength(1);
});

test('reports changes of the list until unsubscribed', async () => {
  const { sdk, protocol } = setUpGoogleCast();
  const deviceCounts = [];
  const unsubscribe = protocol.subscribeToDevices(devices =>
    deviceCounts.push(devices.length),
  );
  await advanceSeconds(1);

  sdk.emit('DEVICES_UPDATED', [createNativeDevice('tv')]);
  unsubscribe();
  sdk.emit('DEVICES_UPDATED', []);

  expect(deviceCounts).toEqual([2, 1]);
});

test.each([
  ['notConnected', true],
  [null, false],
])(
  'in the cast state %s, showNativeDialog resolves with %s',
  async (castState, expected) => {
    const { sdk, protocol } = setUpGoogleCast();
    sdk.castState = castState;

    expect(await protocol.showNativeDialog()).toBe(expected);
  },
);

test("reports a session that was started from Google's dialog", async () => {
  const { sdk, selectedIds } = setUpNativeSelection();

  sdk.startSession('bedroom');
  await advanceSeconds(1);

  expect(selectedIds).toEqual(['bedroom']);
});

test("reports a choice in Google's dialog after the app's own start failed", async () => {
  const { sdk, protocol, selectedIds } = setUpNativeSelection();
  sdk.startError = 'TIMEOUT';
  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, ALIEN).catch(() => {}));
  sdk.startError = undefined;

  sdk.startSession('lounge');
  await advanceSeconds(1);

  expect(selectedIds).toEqual(['lounge']);
});

test('does not report a session that the app started', async () => {
  const { protocol, selectedIds } = setUpNativeSelection();

  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, ALIEN));

  expect(selectedIds).toEqual([]);
});

test('does not report a resumed session', async () => {
  const { sdk, selectedIds } = setUpNativeSelection();

  sdk.resumeSession(createNativeDevice('lounge'));
  await advanceSeconds(1);

  expect(selectedIds).toEqual([]);
});
