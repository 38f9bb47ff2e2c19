import type { CastSession } from 'react-native-google-cast';
import type { Cast } from '@/services/cast/createCastHolder';
import type { SessionConnector } from './createSessionConnector';
import { fetchMediaStatus, getFilmState } from './mediaStatus';

/** Disconnects from `device`, and stops its receiver unless that could hold another sender's media. */
export async function stopOwnMedia(
  connector: SessionConnector,
  { device, ownUrls }: Cast,
): Promise<void> {
  const connection = await connector.getSettledConnection();
  // The viewer has already chosen another device in Google's dialog.
  if (connection && connection.deviceId !== device.id) return;

  const stopReceiver =
    connection !== undefined &&
    (await isSafeToStop(connection.session, ownUrls));
  await connector.endSession({ stopReceiver });
}

async function isSafeToStop(
  session: CastSession,
  ownUrls: string[],
): Promise<boolean> {
  try {
    const status = await fetchMediaStatus(session);
    return ownUrls.some(url => getFilmState(status, url) !== 'otherMedia');
  } catch {
    return false;
  }
}
