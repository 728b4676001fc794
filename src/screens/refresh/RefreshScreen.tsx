import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeaderBar } from '../../components/controls/HeaderBar';
import { IconButton } from '../../components/controls/IconButton';
import { PlayableKeyboard } from '../../components/keyboard/PlayableKeyboard';
import { DesignBackground } from '../../components/scenes/DesignBackground';
import { createRefreshDesign } from '../../domain/refresh';
import { useDesignScene } from '../../hooks/useDesignScene';
import { useRuntime } from '../../hooks/useRuntime';
import { commonStrings } from '../../localization/common';
import { ColorSchemeContext } from '../../styles/theme';
import { RefreshCountdown } from './RefreshCountdown';
import { RefreshDone } from './RefreshDone';

export function RefreshScreen(): ReactElement {
  const navigation = useNavigation();
  const { library } = useRuntime();
  const [design] = useState(() =>
    createRefreshDesign(library.getCurrentDesign()),
  );
  const [isDone, setIsDone] = useState(false);
  const { tone } = useDesignScene(design);

  return (
    <View testID="refresh-screen" style={styles.screen}>
      <ColorSchemeContext value={tone}>
        <DesignBackground design={design} isFullScreen />
        {isDone ? (
          <RefreshDone
            design={design}
            onRestart={() => setIsDone(false)}
            onClose={() => navigation.goBack()}
          />
        ) : (
          <RefreshCountdown design={design} onFinish={() => setIsDone(true)}>
            <PlayableKeyboard design={design} testArea="refresh" countsTaps />
          </RefreshCountdown>
        )}
        <View style={styles.header}>
          <HeaderBar>
            <IconButton
              icon="close"
              label={commonStrings.close}
              variant="overlay"
              onPress={() => navigation.goBack()}
              testID="refresh-close-button"
            />
          </HeaderBar>
        </View>
      </ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: { position: 'absolute', top: 0, right: 0 },
});
