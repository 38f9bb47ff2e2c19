import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import type { Environment } from '@/services/device/types';

export function getEnvironment(): Environment {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    // Android appends regional preferences as an extension, as in "en-GB-u-fw-mon".
    deviceLanguage: getLocales()[0].languageTag.replace(/-u-.*/, ''),
    bundledApiKey: process.env.EXPO_PUBLIC_TMDB_API_KEY?.trim() || undefined,
  };
}
