import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/theme/tokens';
import { Artwork } from './Artwork';

interface BackdropProps {
  backdropUri?: string;
  posterUri?: string;
}

const POSTER_BLUR_RADIUS = 40;

/** Fills its parent with the fan art, else the blurred cover, else a grey gradient. */
export function Backdrop({ backdropUri, posterUri }: BackdropProps): ReactNode {
  return (
    <Artwork
      url={backdropUri ?? posterUri}
      blurRadius={backdropUri ? undefined : POSTER_BLUR_RADIUS}
      placeholder={
        // Only covers are fetched ahead, so fan art can be missing offline.
        backdropUri ? (
          <Backdrop posterUri={posterUri} />
        ) : (
          <LinearGradient
            colors={[colors.raised, colors.page]}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
