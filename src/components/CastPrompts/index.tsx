import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { castPromptClosed, selectCastPrompt } from '@/store/cast/slice';
import { startCast } from '@/store/cast/thunks';
import { ConfirmSheet } from '../ConfirmSheet';
import { DeviceChooserSheet } from './DeviceChooserSheet';

/** Shows the sheet that the current cast request waits on, above any page. */
export function CastPrompts(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const prompt = useAppSelector(selectCastPrompt);
  if (!prompt) return null;

  function closePrompt(): void {
    dispatch(castPromptClosed());
  }

  if (prompt.step === 'chooseDevice') {
    return (
      <DeviceChooserSheet request={prompt.request} onDismiss={closePrompt} />
    );
  }
  return (
    <ConfirmSheet
      title="The TV may play no sound"
      message={`Its sound is ${prompt.audioCodec}, which most TVs can’t play when casting. ${prompt.device.name} may show the picture only.`}
      actions={[
        {
          label: 'Cast anyway',
          icon: 'cast',
          onPress: () => {
            void dispatch(startCast(prompt.device, prompt.request));
            navigation.navigate('Player');
          },
        },
      ]}
      onDismiss={closePrompt}
    />
  );
}
