import { once } from 'node:events';
import { connect } from 'node:net';

export const INTEROP_INTERFACE = 'lan0';

/** Returns the address of `INTEROP_INTERFACE`. Throws outside the private network namespace. */
export function getInteropAddress() {
  const address = process.env.REELBEAM_INTEROP_ADDRESS;
  if (!address) {
    throw new Error(
      'REELBEAM_INTEROP_ADDRESS is not set: run these tests with `npm run test:interop`',
    );
  }
  return address;
}

export async function isPortOpen(port, host = getInteropAddress()) {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
