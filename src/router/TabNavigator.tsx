import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { BlurTargetView, BlurView } from 'expo-blur';
import { createRef, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniController } from '@/components/MiniController';
import { useAppSelector } from '@/hooks/useAppStore';
import { DownloadsPage } from '@/pages/Downloads';
import { LibraryPage } from '@/pages/Library';
import { SettingsPage } from '@/pages/Settings';
import { SourcesPage } from '@/pages/Sources';
import { selectSources } from '@/store/sources/slice';
import { commonStyles } from '@/theme/commonStyles';
import { paperTheme } from '@/theme/paperTheme';
import { colors, iconSizes, layout, spacing } from '@/theme/tokens';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, string> = {
  Library: 'movie-open',
  Downloads: 'download',
  Sources: 'nas',
  Settings: 'cog',
};

export function TabNavigator(): ReactNode {
  const insets = useSafeAreaInsets();
  const hasSources = useAppSelector(state => selectSources(state).length > 0);
  // Android blurs only a view that it is given, so each tab is a blur target.
  const [blurTargets] = useState(() => ({
    Library: createRef<View>(),
    Downloads: createRef<View>(),
    Sources: createRef<View>(),
    Settings: createRef<View>(),
  }));

  return (
    <Tab.Navigator
      initialRouteName={hasSources ? 'Library' : 'Sources'}
      backBehavior="initialRoute"
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <BlurTargetView ref={blurTargets[route.name]} style={commonStyles.fill}>
          {children}
        </BlurTargetView>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: paperTheme.fonts.labelSmall,
        tabBarAllowFontScaling: false,
        tabBarStyle: [
          styles.tabBar,
          { height: layout.tabBarHeight + insets.bottom },
        ],
        tabBarIcon: ({ focused, color }) => (
          <Icon
            source={TAB_ICONS[route.name]}
            size={iconSizes.lg}
            color={focused ? colors.accent : color}
          />
        ),
        tabBarBackground: () => (
          <BlurView
            key={route.name}
            blurTarget={blurTargets[route.name]}
            blurMethod="dimezisBlurViewSdk31Plus"
            tint="dark"
            intensity={80}
            style={StyleSheet.absoluteFill}
          >
            <View style={styles.tint} />
          </BlurView>
        ),
      })}
    >
      <Tab.Screen name="Library" component={LibraryPage} />
      <Tab.Screen name="Downloads" component={DownloadsPage} />
      <Tab.Screen name="Sources" component={SourcesPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

function TabBar(props: BottomTabBarProps): ReactNode {
  const bottom = props.insets.bottom + layout.tabBarHeight + spacing.sm;
  return (
    <>
      <View style={[styles.miniController, { bottom }]}>
        <MiniController />
      </View>
      <BottomTabBar {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', elevation: 0 },
  tint: { flex: 1, backgroundColor: colors.scrim },
  miniController: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'box-none',
  },
});
