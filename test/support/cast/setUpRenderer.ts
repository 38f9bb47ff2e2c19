import { createDlnaRendererProtocol } from '@/services/dlnaRenderer/createDlnaRendererProtocol';
import { registerCleanup } from '../cleanup';
import { createFakeUdpNetwork } from '../upnp/fakeUdpNetwork';
import { FakeRenderer } from './fakeRenderer';
import {
  advanceSeconds,
  ALIEN,
  recordEvents,
  runUntilSettled,
} from './protocolTesting';

export const DLNA_TV = {
  id: 'uuid:tv',
  protocol: 'dlna',
  name: 'Lounge',
  host: '192.168.1.30',
  descriptionUrl: 'http://192.168.1.30/description.xml',
};

/** Runs the protocol against a `FakeRenderer`, on fake timers and without sockets. */
export function setUpRenderer() {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
  const renderer = new FakeRenderer();
  setInterval(() => renderer.advancePosition(), 1000);
  const udpNetwork = createFakeUdpNetwork({
    locations: [DLNA_TV.descriptionUrl],
  });
  const protocol = createDlnaRendererProtocol({
    httpClient: renderer,
    createUdpSocket: udpNetwork.createUdpSocket,
  });
  return { renderer, udpNetwork, protocol, ...recordEvents(protocol) };
}

/** As `setUpRenderer`, with `ALIEN` playing and no action recorded. */
export async function setUpPlayingRenderer() {
  const context = setUpRenderer();
  await runUntilSettled(context.protocol.loadMedia(DLNA_TV, ALIEN));
  await advanceSeconds(1);
  context.renderer.actions = [];
  return context;
}
