import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from 'react-native-paper';
import { colors, iconSizes, layout, radii } from '@/theme/tokens';
import { Artwork } from './Artwork';

interface PosterProps {
  url: string | undefined;
  width: number;
}

const MAX_THUMBNAIL_WIDTH = 80;

export function Poster({ url, width }: PosterProps): ReactNode {
  const isThumbnail = width <= MAX_THUMBNAIL_WIDTH;
  return (
    <Artwork
      url={url}
      placeholder={
        <Icon
          source="filmstrip"
          size={isThumbnail ? iconSizes.md : iconSizes.xl}
          color={colors.textDisabled}
        />
      }
      style={[
        styles.poster,
        !isThumbnail && styles.largePoster,
        { width, height: width / layout.posterAspectRatio },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  poster: { borderRadius: radii.badge, backgroundColor: colors.raised },
  largePoster: {
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
});
