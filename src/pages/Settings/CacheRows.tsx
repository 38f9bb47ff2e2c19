import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { formatBytes } from '@/domain/formatting';
import { BYTES_PER_MB } from '@/domain/limits';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCacheBytes } from '@/store/images/selectors';
import { cacheLimitChanged, selectCacheLimitMb } from '@/store/settings/slice';
import { clearCaches } from '@/store/settings/thunks';
import { PickerRow } from './PickerRow';

const CACHE_LIMITS_MB = [100, 250, 500, 1000, 2000, 5000];

export function CacheLimitRow(): ReactNode {
  const dispatch = useAppDispatch();
  const currentLimitMb = useAppSelector(selectCacheLimitMb);
  return (
    <PickerRow
      icon="image-multiple-outline"
      title="Image cache limit"
      options={CACHE_LIMITS_MB.map(limitMb => ({
        label: formatBytes(limitMb * BYTES_PER_MB),
        isSelected: limitMb === currentLimitMb,
        onPress: () => dispatch(cacheLimitChanged(limitMb)),
      }))}
    />
  );
}

export function ClearCacheRow(): ReactNode {
  const dispatch = useAppDispatch();
  const cacheSize = useAppSelector(state =>
    formatBytes(selectCacheBytes(state)),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="broom"
        title="Clear metadata and image cache"
        description={`${cacheSize} used`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Clear ${cacheSize} of covers and details?`}
          message="They’re fetched again when you’re online. Your highlights, fixed matches, watch history and copied films stay."
          actions={[
            { label: 'Clear cache', onPress: () => dispatch(clearCaches()) },
          ]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
