import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useTransition } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { Film } from '@/domain/film';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOpenTab } from '@/hooks/useOpenTab';
import { selectIsOffline } from '@/store/app/slice';
import { selectFilmDownload } from '@/store/downloads/selectors';
import { requestDownload } from '@/store/downloads/thunks';
import { toggleHighlight } from '@/store/filmUserData/thunks';
import { copyStreamUrl } from '@/store/stream/copyStreamUrl';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

export function FilmActions({ film }: { film: Film }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isResolvingUrl, startUrlTransition] = useTransition();

  return (
    <View style={styles.row}>
      <LabelledIconButton
        icon={film.highlighted ? 'star' : 'star-outline'}
        label={film.highlighted ? 'Highlighted' : 'Highlight'}
        color={film.highlighted ? colors.highlight : undefined}
        isSelected={film.highlighted}
        onPress={() => {
          void impactAsync(ImpactFeedbackStyle.Light);
          dispatch(toggleHighlight(film.id));
        }}
      />
      <DownloadButton filmId={film.id} />
      <LabelledIconButton
        icon="link-variant"
        label="Copy URL"
        isBusy={isResolvingUrl}
        onPress={() =>
          startUrlTransition(() => dispatch(copyStreamUrl(film.id)))
        }
      />
      <LabelledIconButton
        icon="movie-search-outline"
        label="Fix match"
        onPress={() => navigation.navigate('FixMatch', { filmId: film.id })}
      />
    </View>
  );
}

function DownloadButton({ filmId }: { filmId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const isOffline = useAppSelector(selectIsOffline);
  const download = useAppSelector(state => selectFilmDownload(state, filmId));
  const [isRequesting, startTransition] = useTransition();

  if (!download || download.state === 'failed') {
    return (
      <LabelledIconButton
        icon="download"
        label="Copy to device"
        isBusy={isRequesting}
        disabled={isOffline}
        onPress={() => startTransition(() => dispatch(requestDownload(filmId)))}
      />
    );
  }
  const activeLabel = download.state === 'queued' ? 'Queued' : 'Copying';
  const isDone = download.state === 'done';
  return (
    <LabelledIconButton
      icon={isDone ? 'check-circle' : 'progress-download'}
      label={isDone ? 'On this device' : activeLabel}
      color={isDone ? colors.success : colors.accentText}
      // Until it is done, the second tap of a double tap must lead nowhere.
      onPress={isDone ? () => openTab('Downloads') : undefined}
    />
  );
}

interface LabelledIconButtonProps {
  icon: string;
  label: string;
  color?: string;
  isSelected?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

function LabelledIconButton({
  icon,
  label,
  color,
  isSelected,
  isBusy,
  disabled,
  onPress,
}: LabelledIconButtonProps): ReactNode {
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={label}
      aria-selected={isSelected}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && commonStyles.pressed,
        disabled && commonStyles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator
          color={colors.accent}
          style={commonStyles.iconFrame}
        />
      ) : (
        <Icon source={icon} size={iconSizes.lg} color={color} />
      )}
      <Text
        variant="bodySmall"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[commonStyles.secondaryText, commonStyles.centeredText]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
