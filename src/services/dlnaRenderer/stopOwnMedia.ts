import type { Cast } from '../cast/createCastHolder';
import type { HttpClient } from '../http/types';
import { createRendererClient, ignoreFault } from './createRendererClient';
import { toReceiverError } from './rendererErrors';
import { fetchRendererServices } from './rendererServices';
import { hasOwnMedia } from './transportStatus';

/** Stops the renderer if it holds the media of `cast`. `cast.signal` has already aborted. */
export async function stopOwnMedia(
  httpClient: HttpClient,
  cast: Cast,
): Promise<void> {
  try {
    const services = await fetchRendererServices(httpClient, cast.device);
    const client = createRendererClient(httpClient, services);
    if (!hasOwnMedia(await client.fetchStatus(), cast)) return;
    // An idle renderer refuses Stop.
    await client.sendStop().catch(ignoreFault);
  } catch (error) {
    throw toReceiverError(error, { kind: 'commandRejected' });
  }
}
