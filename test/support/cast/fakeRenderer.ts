import { XMLParser } from 'fast-xml-parser';
import { ServiceError } from '@/domain/failure';
import { waitForDelay } from '@/services/cancellation';
import { formatDuration, parseDuration } from '@/services/upnp/duration';
import { escapeXml } from '@/services/upnp/xml';

const LATENCY_MS = 10;

/** A DLNA renderer that is also the `HttpClient` through which it is reached. */
export class FakeRenderer {
  deviceUdn = 'uuid:tv';
  serviceNames = ['AVTransport', 'RenderingControl', 'ConnectionManager'];
  sinkFormats = 'http-get:*:audio/mpeg:*,http-get:*:video/mpeg:*';
  state = 'NO_MEDIA_PRESENT';
  transportStatus = 'OK';
  uri = '';
  positionSec = 0;
  durationSec = 7020;
  volumeLevel = 40;
  /** While false, the state can be PLAYING but the position does not advance. */
  canReadFile = true;
  /** 'unreachable' or 'timeout' makes every request fail. */
  failureKind = undefined;
  /** By action name. A handler returns the output arguments, a UPnP error code, or nothing for the default. */
  handlers = {};
  actions = [];

  getActionArguments(actionName) {
    return this.actions
      .filter(([name]) => name === actionName)
      .map(([, actionArguments]) => actionArguments);
  }

  /** Returns the names of the actions received, without the queries. */
  getCommandNames() {
    return this.actions
      .map(([name]) => name)
      .filter(name => !name.startsWith('Get'));
  }

  advancePosition() {
    if (this.state === 'PLAYING' && this.canReadFile) this.positionSec += 1;
  }

  async requestText({ body, timeoutMs, signal }) {
    const { failureKind } = this;
    await waitForDelay(
      failureKind === 'timeout' ? timeoutMs : LATENCY_MS,
      signal,
    );
    if (failureKind)
      throw new ServiceError({ kind: failureKind }, 'Injected fault');
    const response = body
      ? await this.handleEnvelope(body)
      : { body: this.formatDescription() };
    return {
      status: 200,
      headers: {},
      finalUrl: 'http://192.168.1.30/',
      ...response,
    };
  }

  formatDescription() {
    const services = this.serviceNames.map(
      name =>
        `<service><serviceType>urn:schemas-upnp-org:service:${name}:1</serviceType><controlURL>/${name}</controlURL></service>`,
    );
    return `<root><device><UDN>${this.deviceUdn}</UDN><friendlyName>Lounge</friendlyName><serviceList>${services.join('')}</serviceList></device></root>`;
  }

  async handleEnvelope(xml) {
    const parser = new XMLParser({
      removeNSPrefix: true,
      parseTagValue: false,
    });
    const [[name, actionArguments]] = Object.entries(
      parser.parse(xml).Envelope.Body,
    );
    this.actions.push([name, actionArguments]);
    const result =
      (await this.handlers[name]?.(actionArguments)) ??
      this.runAction(name, actionArguments) ??
      {};
    return formatResponse(name, result);
  }

  runAction(name, { CurrentURI, Target, DesiredVolume }) {
    switch (name) {
      case 'GetTransportInfo':
        return {
          CurrentTransportState: this.state,
          CurrentTransportStatus: this.transportStatus,
        };
      case 'GetPositionInfo':
        return {
          TrackURI: this.uri,
          RelTime: formatDuration(this.positionSec),
          TrackDuration: formatDuration(this.durationSec),
        };
      case 'GetMediaInfo':
        return { CurrentURI: this.uri };
      case 'GetVolume':
        return { CurrentVolume: this.volumeLevel };
      case 'GetProtocolInfo':
        return { Sink: this.sinkFormats };
      case 'SetAVTransportURI':
        Object.assign(this, {
          uri: CurrentURI,
          state: 'STOPPED',
          positionSec: 0,
        });
        break;
      case 'Play':
        this.state = 'PLAYING';
        break;
      case 'Pause':
        this.state = 'PAUSED_PLAYBACK';
        break;
      case 'Stop':
        if (this.state === 'NO_MEDIA_PRESENT') return 701;
        this.state = 'STOPPED';
        break;
      case 'Seek':
        // gmediarender acknowledges and ignores a seek directly after Play.
        if (this.positionSec > 0) this.positionSec = parseDuration(Target);
        break;
      case 'SetVolume':
        this.volumeLevel = Number(DesiredVolume);
        break;
    }
  }
}

function formatResponse(actionName, result) {
  if (typeof result === 'number') {
    const fault = `<Fault><detail><UPnPError><errorCode>${result}</errorCode></UPnPError></detail></Fault>`;
    return { status: 500, body: `<Envelope><Body>${fault}</Body></Envelope>` };
  }
  const content = Object.entries(result)
    .map(([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`)
    .join('');
  const tagName = `${actionName}Response`;
  return {
    body: `<Envelope><Body><${tagName}>${content}</${tagName}></Body></Envelope>`,
  };
}
