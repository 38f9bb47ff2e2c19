import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { ConnectionType, NetworkMonitor } from '@/services/device/types';

// By default NetInfo polls a Google server to test for internet access.
// `configure` removes all listeners, so it runs once, before the first is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let previousType: ConnectionType | undefined;
    return NetInfo.addEventListener(state => {
      const connectionType = getConnectionType(state);
      if (connectionType === previousType) return;
      previousType = connectionType;
      listener(connectionType);
    });
  },
};

/** A VPN or an unidentified network may lead to the NAS, so both count as `lan`. */
function getConnectionType({ type }: NetInfoState): ConnectionType {
  if (type === 'none') return 'none';
  return type === 'cellular' ? 'cellular' : 'lan';
}
