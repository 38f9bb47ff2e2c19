import { useNavigation } from '@react-navigation/native';
import type { Action } from '@/components/ActionButton';
import type { Failure } from '@/domain/failure';
import type { Source } from '@/domain/source';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { rescanSource } from '@/store/scan/thunks';

/** Returns two ways to get films from `source` again. The one that suits `failure` is first. */
export function useRecoveryActions(
  source: Source,
  failure: Failure | undefined,
): [Action, Action] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const sourceId = source.id;

  const retry: Action = {
    label: failure ? 'Retry' : 'Rescan',
    icon: 'refresh',
    onPress: () => dispatch(rescanSource(sourceId)),
  };
  const edit: Action =
    source.mode === 'http'
      ? {
          label: 'Edit address',
          onPress: () => navigation.navigate('AddHttpSource', { sourceId }),
        }
      : {
          label: 'Pin a folder',
          onPress: () => navigation.navigate('Browse', { sourceId }),
        };

  switch (failure?.kind) {
    case 'unauthorized':
      return [{ ...edit, label: 'Log in' }, retry];
    case 'permissionDenied':
      return [
        { label: 'Settings', onPress: () => sharing.openAppSettings() },
        retry,
      ];
    case 'limitExceeded':
    case 'pinnedContainerMissing':
    case 'redirectedElsewhere':
      return [edit, retry];
    default:
      return [retry, edit];
  }
}
