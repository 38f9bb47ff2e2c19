import {
  NavigationContainer,
  type NavigationContainerRef,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { CastPrompts } from '@/components/CastPrompts';
import { SnackbarHost } from '@/components/SnackbarHost';
import { SpaceShortageSheet } from '@/components/SpaceShortageSheet';
import { AboutPage } from '@/pages/About';
import { AddHttpSourcePage } from '@/pages/AddHttpSource';
import { ApiKeyPage } from '@/pages/ApiKey';
import { BrowsePage } from '@/pages/Browse';
import { DlnaDiscoveryPage } from '@/pages/DlnaDiscovery';
import { FilmDetailsPage } from '@/pages/FilmDetails';
import { FixMatchPage } from '@/pages/FixMatch';
import { PlayerPage } from '@/pages/Player';
import { navigationTheme } from '@/theme/navigationTheme';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

export type RootNavigation = NavigationContainerRef<StackParamList>;

interface RootNavigatorProps {
  onReady: (navigation: RootNavigation) => void;
}

const Stack = createNativeStackNavigator<StackParamList>();

// No page uses a modal presentation: on iOS it would cover the sheets and the snackbar.
export function RootNavigator({ onReady }: RootNavigatorProps): ReactNode {
  const navigation = useNavigationContainerRef<StackParamList>();
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      onReady={() => onReady(navigation)}
    >
      <Portal.Host>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
            // A back swipe from anywhere would compete with the pager and the sliders.
            fullScreenGestureEnabled: false,
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddHttpSource" component={AddHttpSourcePage} />
          <Stack.Screen name="DlnaDiscovery" component={DlnaDiscoveryPage} />
          <Stack.Screen name="Browse" component={BrowsePage} />
          <Stack.Screen name="FilmDetails" component={FilmDetailsPage} />
          <Stack.Screen name="FixMatch" component={FixMatchPage} />
          <Stack.Screen name="ApiKey" component={ApiKeyPage} />
          <Stack.Screen name="About" component={AboutPage} />
          <Stack.Screen
            name="Player"
            component={PlayerPage}
            options={{
              animation: isMotionReduced ? 'none' : 'slide_from_bottom',
              gestureEnabled: false,
            }}
          />
        </Stack.Navigator>
        <CastPrompts />
        <SpaceShortageSheet />
      </Portal.Host>
      <SnackbarHost />
    </NavigationContainer>
  );
}
