import { type ReactNode, useState } from 'react';
import { MenuSheet } from '@/components/MenuSheet';
import { Notice } from '@/components/Notice';
import type { Film } from '@/domain/film';
import { formatPosition } from '@/domain/formatting';
import {
  describeResumePosition,
  getPlayedFraction,
} from '@/domain/watchProgress';
import { usePlaybackActions } from '@/hooks/usePlaybackActions';

export function ResumeNotice({ film }: { film: Film }): ReactNode {
  const { playHere, requestCast } = usePlaybackActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        icon="history"
        title={describeResumePosition(film)}
        message={`Resumes at ${formatPosition(film.positionSec ?? 0)}`}
        progress={getPlayedFraction(film)}
        action={{ label: 'Start over', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <MenuSheet
          title="Start from the beginning"
          items={[
            {
              label: 'Play here',
              icon: 'play',
              onPress: () => playHere(film.id, 0),
            },
            {
              label: 'Cast to a TV',
              icon: 'cast',
              onPress: () =>
                requestCast({ filmId: film.id, startPositionSec: 0 }),
            },
          ]}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
