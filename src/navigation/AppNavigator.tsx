import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ReactElement, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useRuntime } from '../hooks/useRuntime';
import { BoardScreen } from '../screens/board/BoardScreen';
import { CreditsScreen } from '../screens/credits/CreditsScreen';
import { GalleryScreen } from '../screens/gallery/GalleryScreen';
import { GameScreen } from '../screens/game/GameScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LabScreen } from '../screens/lab/LabScreen';
import { PlayScreen } from '../screens/play/PlayScreen';
import { RankingScreen } from '../screens/ranking/RankingScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { RefreshScreen } from '../screens/refresh/RefreshScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StudioScreen } from '../screens/studio/StudioScreen';
import { COLORS, type ColorScheme } from '../styles/colors';
import { ColorSchemeContext } from '../styles/theme';
import { linking } from './linking';
import type { RouteParams } from './routes';
import { useNotificationPress } from './useNotificationPress';

const Stack = createStackNavigator<RouteParams>();

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: COLORS.dark.background },
  },
};

export function AppNavigator(): ReactElement {
  const { tapCounter } = useRuntime();
  const scheme = useContext(ColorSchemeContext);
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);
  useNotificationPress(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      linking={linking}
      theme={NAVIGATION_THEMES[scheme]}
      onStateChange={tapCounter.flushTaps}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Records" component={RecordsScreen} />
        <Stack.Screen name="Ranking" component={RankingScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        {/* The iOS back swipe would cancel a slide that starts on an edge key. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Board" component={BoardScreen} />
          <Stack.Screen name="Refresh" component={RefreshScreen} />
          <Stack.Screen name="Studio" component={StudioScreen} />
          <Stack.Screen name="Session" component={SessionScreen} />
          <Stack.Screen name="Play" component={PlayScreen} />
          <Stack.Screen name="Lab" component={LabScreen} />
          <Stack.Screen name="Game" component={GameScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
