import type { ReactNode } from 'react';
import { Image, useWindowDimensions } from 'react-native';
import { useAddSourceActions } from '@/hooks/useAddSourceActions';
import { StatusView } from './StatusView';

const ILLUSTRATION_ASPECT_RATIO = 1050 / 780;
const MAX_ILLUSTRATION_HEIGHT = 340;
/** The header, the texts, the two buttons and the tab bar. */
const OTHER_CONTENT_HEIGHT = 440;

/** The empty state of an app without sources. */
export function WelcomeView({ title }: { title: string }): ReactNode {
  const actions = useAddSourceActions();
  const window = useWindowDimensions();
  const height = Math.min(
    MAX_ILLUSTRATION_HEIGHT,
    window.width / ILLUSTRATION_ASPECT_RATIO,
    Math.max(0, window.height - OTHER_CONTENT_HEIGHT),
  );

  return (
    <StatusView
      illustration={
        <Image
          source={require('../../assets/welcome.png')}
          style={{ height, width: height * ILLUSTRATION_ASPECT_RATIO }}
        />
      }
      title={title}
      message="Connect the NAS or computer that holds your films, then play them here or on your TV."
      actions={actions}
    />
  );
}
