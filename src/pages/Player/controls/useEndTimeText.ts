import { useCurrentTime } from '@/hooks/useCurrentTime';
import { isControllable, type PlaybackSession } from '@/store/playback/slice';

const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

/** Returns "Ends at 21:54", in the device's time format. */
export function useEndTimeText(session: PlaybackSession): string | undefined {
  const now = useCurrentTime(1000);
  const { durationSec, positionSec } = session;
  if (!durationSec || !isControllable(session)) return undefined;
  return `Ends at ${timeFormat.format(now + (durationSec - positionSec) * 1000)}`;
}
