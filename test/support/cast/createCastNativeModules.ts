const SESSION_EVENT_NAMES = [
  'SESSION_STARTED',
  'SESSION_START_FAILED',
  'SESSION_SUSPENDED',
  'SESSION_RESUMED',
  'SESSION_ENDED',
];

/**
 * Exposes a `FakeCastSdk` as the native modules that the library's JavaScript calls.
 * `addChannel`, `setStreamVolume` and `setProgressUpdateInterval` are absent,
 * so a test fails if the adapter calls one of them.
 */
export function createCastNativeModules(sdk) {
  /** Makes each method asynchronous and records its calls. */
  function createMethods(
    methods,
    invokeMethod = (_, runMethod) => runMethod(),
  ) {
    return Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        async argument => {
          sdk.calls.push([name, argument]);
          return invokeMethod(name, () => method(argument));
        },
      ]),
    );
  }

  function invokeOnSession(_, runMethod) {
    if (!sdk.device) throw new Error('No session');
    return runMethod();
  }

  function invokeOnReceiver(name, runMethod) {
    return invokeOnSession(name, () => sdk.sendRequest(name, runMethod));
  }

  return {
    RNGCCastContext: createMethods({
      getCastState: () => sdk.castState,
      showCastDialog: () => true,
    }),
    RNGCDiscoveryManager: {
      DEVICES_UPDATED: 'DEVICES_UPDATED',
      ...createMethods({ getDevices: () => sdk.devices, startDiscovery() {} }),
    },
    RNGCSessionManager: {
      ...Object.fromEntries(SESSION_EVENT_NAMES.map(name => [name, name])),
      ...createMethods({
        getCurrentCastSession: () => sdk.device && {},
        startSession: deviceId => sdk.startSession(deviceId),
        endCurrentSession: stopCasting => sdk.endSession(stopCasting),
      }),
    },
    RNGCCastSession: {
      ...createMethods(
        { getCastDevice: () => sdk.device, getVolume: () => sdk.volume },
        invokeOnSession,
      ),
      ...createMethods(
        { setVolume: volume => (sdk.volume = volume) },
        invokeOnReceiver,
      ),
    },
    RNGCRemoteMediaClient: {
      MEDIA_STATUS_UPDATED: 'MEDIA_STATUS_UPDATED',
      ...createMethods(
        {
          getMediaStatus: () => sdk.cachedStatus,
          getStreamPosition: () => sdk.getStreamPosition(),
        },
        invokeOnSession,
      ),
      ...createMethods(
        {
          loadMedia: request => sdk.loadMedia(request),
          requestStatus: () => sdk.publishStatus(sdk.status),
          play: () => sdk.setStatus('playing'),
          pause: () => sdk.setStatus('paused'),
          seek: ({ position }) => (sdk.positionSec = position),
        },
        invokeOnReceiver,
      ),
    },
  };
}
