import { EventEmitter } from 'node:events';

const LATENCY_MS = 300;

/** The state behind the native modules of react-native-google-cast: one session and its receiver. */
export class FakeCastSdk extends EventEmitter {
  appState = { currentState: 'active' };
  devices = [];
  castState = 'notConnected';
  /** The device of the current session. */
  device = null;
  /** The receiver's media status, and the SDK's copy of it. */
  status = null;
  cachedStatus = null;
  positionSec = 0;
  volume = 0.4;
  isSuspended = false;
  startError = undefined;
  /** 'playing', 'buffering', 'rejection', 'errorBeforeResponse' or 'errorAfterResponse'. */
  loadResult = 'playing';
  refusedMethodNames = [];
  pendingMethodNames = new Set();
  calls = [];

  /** Returns the first argument of each call to the native method. */
  getCallArguments(methodName) {
    return this.calls
      .filter(([name]) => name === methodName)
      .map(([, argument]) => argument);
  }

  startSession(deviceId) {
    const device = this.devices.find(entry => entry.deviceId === deviceId);
    if (!device || this.device) return false;
    this.device = device;
    this.castState = 'connecting';
    this.startTimer = setTimeout(() => {
      if (this.startError) {
        this.closeSession(this.startError, 'SESSION_START_FAILED');
      } else {
        this.castState = 'connected';
        this.emit('SESSION_STARTED', { session: {} });
      }
    }, LATENCY_MS);
    return true;
  }

  endSession(stopCasting) {
    if (!this.device) return;
    clearTimeout(this.startTimer);
    if (stopCasting) this.status = null;
    setTimeout(() => this.closeSession(null), LATENCY_MS);
  }

  closeSession(error, eventName = 'SESSION_ENDED') {
    this.dropSession();
    this.emit(eventName, { session: {}, error });
  }

  /** Ends the session without an event, as a failed resume does on Android. */
  dropSession() {
    this.device = null;
    this.cachedStatus = null;
    this.isSuspended = false;
    this.castState = 'notConnected';
  }

  suspendSession() {
    this.isSuspended = true;
    this.emit('SESSION_SUSPENDED', { session: {} });
  }

  resumeSession(device = this.device) {
    this.device = device;
    this.isSuspended = false;
    this.cachedStatus = null;
    this.castState = 'connected';
    this.emit('SESSION_RESUMED', { session: {} });
    this.emit('MEDIA_STATUS_UPDATED', null);
  }

  /** `streamPosition` and `volume` differ from the current position and the device volume. */
  setStatus(
    playerState,
    { idleReason = null, contentId = this.status?.mediaInfo.contentId } = {},
  ) {
    const mediaInfo = { contentId, streamDuration: 7020 };
    this.status = {
      playerState,
      idleReason,
      mediaInfo,
      streamPosition: 0,
      volume: 1,
    };
    this.publishStatus(this.status);
  }

  publishStatus(status) {
    if (!this.device || this.isSuspended) return;
    this.cachedStatus = status;
    this.emit('MEDIA_STATUS_UPDATED', status);
  }

  getStreamPosition() {
    const isIdle = (this.cachedStatus?.playerState ?? 'idle') === 'idle';
    return isIdle ? null : this.positionSec;
  }

  loadMedia({ startTime, mediaInfo: { contentId } }) {
    if (this.loadResult === 'rejection') throw new Error('FAILED');
    if (this.status) this.setStatus('idle', { idleReason: 'interrupted' });
    this.positionSec = startTime;
    this.setStatus('buffering', { contentId });

    const reportError = () => this.setStatus('idle', { idleReason: 'error' });
    if (this.loadResult === 'errorBeforeResponse') reportError();
    if (this.loadResult === 'errorAfterResponse')
      setTimeout(reportError, LATENCY_MS);
    if (this.loadResult === 'playing') {
      setTimeout(() => this.status && this.setStatus('playing'), LATENCY_MS);
    }
  }

  /** Runs `handleRequest` on the receiver after a delay. Overlapping requests of one kind fail. */
  async sendRequest(methodName, handleRequest) {
    const isReplaceable = ['seek', 'setVolume'].includes(methodName);
    if (isReplaceable && this.pendingMethodNames.has(methodName))
      throw new Error('REPLACED');
    this.pendingMethodNames.add(methodName);
    await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
    this.pendingMethodNames.delete(methodName);
    if (this.refusedMethodNames.includes(methodName))
      throw new Error('INVALID_REQUEST');
    handleRequest();
    if (this.isSuspended) throw new Error('CANCELED');
  }
}
