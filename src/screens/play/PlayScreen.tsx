import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneBackground } from '../../components/scenes/SceneBackground';
import { getScene } from '../../data/scenes';
import { ColorSchemeContext } from '../../styles/theme';
import { KIT_DESIGN } from './kitDesign';
import { PlayLayout } from './PlayLayout';
import { useGroovePlayer } from './useGroovePlayer';

const SCENE = getScene(KIT_DESIGN.sceneId);

export function PlayScreen(): ReactElement {
  const player = useGroovePlayer();
  return (
    <ColorSchemeContext value={SCENE.tone}>
      <View testID="play-screen" style={styles.screen}>
        <SceneBackground sceneId={SCENE.id} />
        {player && <PlayLayout player={player} />}
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  // Bursts fill the nearest ancestor that clips.
  screen: { flex: 1, overflow: 'hidden' },
});
