import { AppState } from 'react-native';
import type { AppLifecycle } from '@/services/device/types';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', appState => {
      // iOS reports 'inactive' while a system prompt or Control Centre covers the app.
      const isForeground = appState !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
