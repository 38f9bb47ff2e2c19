import { axiosHttpClient } from '@/services/http/axiosHttpClient';
import { parseDuration } from '@/services/upnp/duration';
import { invokeAction } from '@/services/upnp/soap';
import {
  getInteropAddress,
  INTEROP_INTERFACE,
  isPortOpen,
} from '../support/network';
import { startProcess } from '../support/startProcess';

const REQUEST_TIMEOUT_MS = 30_000;

// libupnp skips a port that has connections in TIME_WAIT, so each process gets a new one.
let nextPort = 61_000;

/** Runs a renderer until the test ends. */
export async function startGmediarender({
  name = 'Test TV',
  uuid = '00000000-0000-4000-8000-000000000001',
} = {}) {
  // Without `sync=true`, the sinks consume a film as fast as it can be decoded.
  const options = [
    ['--interface-name', INTEROP_INTERFACE],
    ['--port', String(nextPort++)],
    ['--friendly-name', name],
    ['--uuid', uuid],
    ['--gstout-audiopipe', 'fakesink sync=true'],
    ['--gstout-videopipe', 'fakesink sync=true'],
    ['--logfile', 'stdout'],
  ];
  const { stopProcess, getOutput } = await startProcess(
    'gmediarender',
    options.flat(),
    {
      isReady: output =>
        output.includes('Ready for rendering') && isPortOpen(parsePort(output)),
    },
  );
  const controlBaseUrl = `http://${getInteropAddress()}:${parsePort(getOutput())}/upnp/control`;
  const avTransport = {
    serviceType: 'urn:schemas-upnp-org:service:AVTransport:1',
    controlUrl: `${controlBaseUrl}/rendertransport1`,
  };
  const renderingControl = {
    serviceType: 'urn:schemas-upnp-org:service:RenderingControl:1',
    controlUrl: `${controlBaseUrl}/rendercontrol1`,
  };

  /** Queries the renderer directly, without the protocol under test. */
  async function fetchState() {
    const transport = await queryService(avTransport, 'GetTransportInfo');
    const position = await queryService(avTransport, 'GetPositionInfo');
    const volume = await queryService(renderingControl, 'GetVolume', {
      Channel: 'Master',
    });
    return {
      transportState: transport.CurrentTransportState,
      uri: position.TrackURI,
      positionSec: parseDuration(position.RelTime),
      volumeLevel: Number(volume.CurrentVolume),
    };
  }

  return { stopProcess, fetchState };
}

function parsePort(output) {
  return Number(/port=(\d+)/.exec(output)?.[1] ?? 0);
}

function queryService(service, actionName, actionArguments = {}) {
  return invokeAction(
    axiosHttpClient,
    service,
    actionName,
    { InstanceID: 0, ...actionArguments },
    { timeoutMs: REQUEST_TIMEOUT_MS },
  );
}
