import { type ReactNode, useCallback, useEffect } from 'react';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { subscribeToAbort } from '@/services/cancellation';
import { openStore } from '@/store/openStore';
import { resetStoredData } from '@/store/persistence/resetStoredData';
import type { AppStore } from '@/store/types';
import { Splash } from './Splash';
import { UnreadableDataPage } from './UnreadableDataPage';

interface StoreGateProps {
  children: (store: AppStore) => ReactNode;
}

/** Renders `children` once the stored data has been read. */
export function StoreGate({ children }: StoreGateProps): ReactNode {
  const services = useServices();
  const { request, startRequest } = useRequest<AppStore>();

  const loadStore = useCallback(
    ({ shouldReset = false } = {}) =>
      startRequest(async signal => {
        if (shouldReset) await resetStoredData(services.keyValueStorage);
        const store = await openStore(services);
        subscribeToAbort(signal, store.close);
        return store;
      }),
    [services, startRequest],
  );

  useEffect(() => {
    void loadStore();
  }, [loadStore]);

  switch (request.status) {
    case 'succeeded':
      return children(request.result);
    case 'failed':
      return (
        <UnreadableDataPage
          onRetry={() => loadStore()}
          onReset={() => loadStore({ shouldReset: true })}
        />
      );
    default:
      return <Splash />;
  }
}
