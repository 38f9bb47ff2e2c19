import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { DlnaAddressDialog } from '@/components/DlnaAddressDialog';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { PromptDialog } from '@/components/PromptDialog';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { SOURCE_ICONS } from '@/components/sourceIcons';
import { describeSource } from '@/domain/describeSource';
import { hasLibrary, type Source } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOpenTab } from '@/hooks/useOpenTab';
import {
  selectActiveSourceId,
  sourceActivated,
  sourceUpdated,
} from '@/store/sources/slice';
import { changeDlnaServer } from '@/store/sources/thunks';
import { colors } from '@/theme/tokens';
import { DeleteSourceSheet } from './DeleteSourceSheet';

type Overlay = 'menu' | 'rename' | 'editAddress' | 'delete';

export function SourceRow({ source }: { source: Source }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [overlay, setOverlay] = useState<Overlay>();
  const sourceId = source.id;
  const isActive = useAppSelector(selectActiveSourceId) === sourceId;

  function closeOverlay(): void {
    setOverlay(undefined);
  }

  function openSource(): void {
    if (hasLibrary(source)) {
      dispatch(sourceActivated(sourceId));
      openTab('Library');
    } else {
      navigation.navigate('Browse', { sourceId });
    }
  }

  function editAddress(): void {
    if (source.mode === 'http') {
      navigation.navigate('AddHttpSource', { sourceId });
    } else {
      setOverlay('editAddress');
    }
  }

  const pinItem: MenuItem = {
    label: 'Change pinned folder',
    icon: 'pin',
    onPress: () => navigation.navigate('Browse', { sourceId }),
  };
  const menuItems: MenuItem[] = [
    { label: 'Rename', icon: 'pencil', onPress: () => setOverlay('rename') },
    { label: 'Edit address', icon: 'lan', onPress: editAddress },
    ...(source.mode === 'dlna' ? [pinItem] : []),
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <Row
        icon={SOURCE_ICONS[source.mode]}
        iconBackgroundColor={isActive ? colors.accent : undefined}
        title={source.name}
        description={describeSource(source)}
        onPress={openSource}
        onLongPress={() => setOverlay('menu')}
        accessory={
          <RoundButton
            icon="dots-vertical"
            label={`Options for ${source.name}`}
            onPress={() => setOverlay('menu')}
          />
        }
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={source.name}
          items={menuItems}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'rename' && (
        <PromptDialog
          title="Rename source"
          label="Name"
          initialText={source.name}
          inputProps={{ autoCapitalize: 'sentences', selectTextOnFocus: true }}
          submitLabel="Save"
          onSubmit={name => {
            dispatch(sourceUpdated({ sourceId, changes: { name } }));
            closeOverlay();
          }}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'editAddress' && (
        <DlnaAddressDialog
          initialAddress={source.host}
          onServerFound={server => dispatch(changeDlnaServer(sourceId, server))}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteSourceSheet source={source} onDismiss={closeOverlay} />
      )}
    </>
  );
}
