import {
  Fragment,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { CastDevice } from '@/domain/cast';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { usePlaybackActions } from '@/hooks/usePlaybackActions';
import { useServices } from '@/hooks/useServices';
import { selectCurrentDevice } from '@/store/cast/selectors';
import type { CastRequest } from '@/store/cast/slice';
import { disconnectCast } from '@/store/cast/thunks';
import { colors, layout } from '@/theme/tokens';
import { Row } from '../Row';
import { Sheet } from '../Sheet';

interface DeviceChooserSheetProps {
  request: CastRequest;
  onDismiss: () => void;
}

const EMPTY_STATE_DELAY_MS = 6000;

export function DeviceChooserSheet({
  request,
  onDismiss,
}: DeviceChooserSheetProps): ReactNode {
  const { castService } = useServices();
  const dispatch = useAppDispatch();
  const { castToDevice } = usePlaybackActions();
  const currentDevice = useAppSelector(selectCurrentDevice);
  const [devices, setDevices] = useState<CastDevice[]>([]);

  const handleNativeSelection = useEffectEvent((device: CastDevice) =>
    castToDevice(device, request),
  );
  useEffect(() => castService.subscribeToDevices(setDevices), [castService]);
  useEffect(
    () =>
      castService.subscribeToNativeSelection(device =>
        handleNativeSelection(device),
      ),
    [castService],
  );

  return (
    <Sheet title="Cast to" onDismiss={onDismiss}>
      {devices.map(device => (
        <Fragment key={device.id}>
          <Row
            icon={device.protocol === 'dlna' ? 'television' : 'cast'}
            title={device.name}
            description={describeDevice(device)}
            isSelected={device.id === currentDevice?.id}
            onPress={() => castToDevice(device, request)}
          />
          <Divider />
        </Fragment>
      ))}
      {currentDevice && (
        <>
          <Row
            icon="cast-off"
            title={`Disconnect from ${currentDevice.name}`}
            onPress={() => dispatch(disconnectCast())}
          />
          <Divider />
        </>
      )}
      <SearchStatusRow hasDevices={devices.length > 0} />
      <Divider />
      <NativeDialogRow />
    </Sheet>
  );
}

function describeDevice({ protocol, host, modelName }: CastDevice): string {
  return protocol === 'dlna' ? `DLNA · ${host}` : (modelName ?? 'Google Cast');
}

function SearchStatusRow({ hasDevices }: { hasDevices: boolean }): ReactNode {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setHasDelayElapsed(true),
      EMPTY_STATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  if (!hasDevices && hasDelayElapsed) {
    return (
      <Row
        icon="television-off"
        title="No TVs found yet"
        description="Switch the TV on and check that it’s on the same Wi-Fi. It will appear here by itself."
      />
    );
  }
  return (
    <Row
      leading={
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      }
      title={hasDevices ? 'Looking for more TVs…' : 'Looking for TVs…'}
      color={colors.textSecondary}
    />
  );
}

/** Android discovers Cast devices, and opens Google's dialog, only while a native button is mounted. */
function NativeDialogRow(): ReactNode {
  const { castService, components } = useServices();
  const [isAvailable, setIsAvailable] = useState(true);

  return (
    <Row
      icon="help"
      title="Chromecast not listed?"
      description={
        isAvailable
          ? 'Open Google’s own list of devices'
          : 'Google Cast isn’t available on this device'
      }
      onPress={async () => setIsAvailable(await castService.showNativeDialog())}
      accessory={
        <components.CastButton
          accessibilityLabel="Open Google’s list of devices"
          tintColor={colors.textSecondary}
          style={styles.nativeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: 40, height: 40 },
  nativeButton: { width: layout.touchTarget, height: layout.touchTarget },
});
