import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarTitle } from '@/components/BarTitle';
import { CastIconButton } from '@/components/CastIconButton';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { RoundButton } from '@/components/RoundButton';
import { SOURCE_ICONS } from '@/components/sourceIcons';
import { describeSource } from '@/domain/describeSource';
import { formatCount, joinCaptionParts } from '@/domain/formatting';
import { hasLibrary, type Source } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOpenTab } from '@/hooks/useOpenTab';
import { selectLastSeenAt } from '@/store/catalog/selectors';
import { selectFilmCount } from '@/store/library/selectors';
import { emailFilmList } from '@/store/library/thunks';
import { selectScanStatus } from '@/store/scan/slice';
import { rescanSource } from '@/store/scan/thunks';
import { selectSources, sourceActivated } from '@/store/sources/slice';
import { commonStyles } from '@/theme/commonStyles';
import { layout, spacing } from '@/theme/tokens';

export function LibraryHeader({ source }: { source: Source }): ReactNode {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const sources = useAppSelector(selectSources);
  const filmCount = useAppSelector(selectFilmCount);
  const { isScanning } = useAppSelector(state =>
    selectScanStatus(state, source.id),
  );
  const lastSeenAt = useAppSelector(state =>
    selectLastSeenAt(state, source.id),
  );
  const [openSheet, setOpenSheet] = useState<'sources' | 'menu'>();

  const sourceItems: MenuItem[] = [
    ...sources.map(other => ({
      label: other.name,
      description: describeSource(other),
      icon: SOURCE_ICONS[other.mode],
      isSelected: other.id === source.id,
      onPress: () => dispatch(sourceActivated(other.id)),
    })),
    {
      label: 'Add or manage sources',
      icon: 'plus',
      onPress: () => openTab('Sources'),
    },
  ];
  const emailItem: MenuItem = {
    label: 'Email list',
    description: 'Title, year, runtime and genres of every film',
    icon: 'email-outline',
    onPress: () => dispatch(emailFilmList()),
  };
  const rescanItem: MenuItem = {
    label: 'Rescan',
    description: 'Look for new and removed films',
    icon: 'refresh',
    onPress: () => dispatch(rescanSource(source.id)),
  };
  const countText = hasLibrary(source)
    ? formatCount(filmCount, 'film')
    : 'No folder pinned';

  return (
    <View style={[commonStyles.header, styles.header]}>
      <Pressable
        role="button"
        aria-label={`Switch source, ${source.name}, ${countText}`}
        onPress={() => setOpenSheet('sources')}
        style={({ pressed }) => [styles.title, pressed && commonStyles.pressed]}
      >
        <BarTitle
          variant="headlineSmall"
          title={source.name}
          titleIcon="chevron-down"
          subtitle={
            isScanning
              ? joinCaptionParts([lastSeenAt && countText, 'Scanning…'])
              : countText
          }
        />
      </Pressable>
      <CastIconButton />
      {hasLibrary(source) && (
        <RoundButton
          icon="dots-vertical"
          label="More options"
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'sources' && (
        <MenuSheet
          title="Switch source"
          items={sourceItems}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={source.name}
          items={filmCount > 0 ? [emailItem, rescanItem] : [rescanItem]}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, paddingLeft: layout.pageInset, paddingRight: spacing.xs },
  title: { flex: 1, flexDirection: 'row' },
});
