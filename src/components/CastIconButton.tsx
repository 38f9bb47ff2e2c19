import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectCurrentDevice } from '@/store/cast/selectors';
import { castPromptOpened } from '@/store/cast/slice';
import { RoundButton } from './RoundButton';

interface CastIconButtonProps {
  /** The film to cast. Defaults to the one that is playing. */
  filmId?: string;
  backgroundColor?: string;
}

/** Opens the device chooser. */
export function CastIconButton({
  filmId,
  backgroundColor,
}: CastIconButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const device = useAppSelector(selectCurrentDevice);
  return (
    <RoundButton
      icon={device ? 'cast-connected' : 'cast'}
      label="Choose a TV"
      backgroundColor={backgroundColor}
      onPress={() =>
        dispatch(
          castPromptOpened({ step: 'chooseDevice', request: { filmId } }),
        )
      }
    />
  );
}
