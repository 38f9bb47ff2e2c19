import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParamList } from '@/router/routes';

/** Returns a function that shows a tab and closes any pages above the tabs. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
  const navigation = useNavigation();
  return useCallback(
    tabName => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
