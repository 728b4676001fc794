import type { ReactElement } from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStrings } from '../../localization/common';
import { COLORS } from '../../styles/colors';
import { ColorSchemeContext } from '../../styles/theme';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';

interface CrashScreenProps {
  onRetry: () => void;
}

/** Follows the OS scheme, because the stores may be what failed. */
export function CrashScreen({ onRetry }: CrashScreenProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaView
        style={[styles.screen, { backgroundColor: COLORS[scheme].background }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="keyboard-off-outline"
            accent="red"
            title={commonStrings.crashTitle}
            message={commonStrings.crashMessage}
            testID="crash-screen"
          >
            <Button
              icon="restart"
              label={commonStrings.retry}
              onPress={onRetry}
              testID="crash-retry-button"
            />
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
