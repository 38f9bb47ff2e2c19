import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Artwork } from '@/components/Artwork';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { ProgressBar } from '@/components/ProgressBar';
import { RoundButton } from '@/components/RoundButton';
import {
  describeResumePosition,
  getPlayedFraction,
} from '@/domain/watchProgress';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { usePlaybackActions } from '@/hooks/usePlaybackActions';
import { selectCurrentDevice } from '@/store/cast/selectors';
import { selectFilm } from '@/store/catalog/selectors';
import { clearResumePosition, setWatched } from '@/store/filmUserData/thunks';
import { commonStyles } from '@/theme/commonStyles';
import {
  colors,
  iconSizes,
  layout,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
} from '@/theme/tokens';
import { useWideCardWidth } from './gridLayout';

export function ContinueWatchingCard({
  filmId,
}: {
  filmId: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { playHere, requestCast } = usePlaybackActions();
  const film = useAppSelector(state => selectFilm(state, filmId));
  const castDevice = useAppSelector(selectCurrentDevice);
  const width = useWideCardWidth();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!film) return null;

  const { title, backdropUri, posterUri } = film.metadata;
  const menuItems: MenuItem[] = [
    {
      label: 'Details',
      icon: 'information-outline',
      onPress: () =>
        navigation.navigate('FilmDetails', {
          filmId,
          listName: 'continueWatching',
        }),
    },
    {
      label: 'Mark as watched',
      icon: 'check',
      onPress: () => dispatch(setWatched(filmId, true)),
    },
    {
      label: 'Remove from Continue watching',
      icon: 'close',
      onPress: () => dispatch(clearResumePosition(filmId)),
    },
  ];

  return (
    <View style={[styles.card, { width }]}>
      <Pressable
        role="button"
        aria-label={`Resume ${title}`}
        onPress={() =>
          castDevice ? requestCast({ filmId }) : playHere(filmId)
        }
        onLongPress={() => setIsMenuOpen(true)}
        style={({ pressed }) => [
          styles.picture,
          pressed && commonStyles.pressed,
        ]}
      >
        <Artwork
          url={backdropUri ?? posterUri}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.playIcon}>
          <Icon source="play" size={28} />
        </View>
      </Pressable>
      <ProgressBar progress={getPlayedFraction(film)} />
      <View style={styles.footer}>
        <Text
          variant="titleSmall"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.fill}
        >
          {title}
        </Text>
        <Text
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.secondaryText}
        >
          {describeResumePosition(film)}
        </Text>
      </View>
      <View style={styles.menuButton}>
        <View style={styles.menuButtonScrim} />
        <RoundButton
          icon="dots-vertical"
          iconSize={iconSizes.md}
          label={`Options for ${title}`}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={menuItems}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  picture: {
    aspectRatio: layout.backdropAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  playIcon: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  menuButton: { position: 'absolute', top: 0, right: 0 },
  menuButtonScrim: {
    ...StyleSheet.absoluteFill,
    margin: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
