import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SceneFields, useDesignScene } from '../../hooks/useDesignScene';
import { useRuntime } from '../../hooks/useRuntime';
import { COLORS } from '../../styles/colors';
import { SceneBackground } from './SceneBackground';
import { StatusBarScrim } from './StatusBarScrim';

interface DesignBackgroundProps {
  design: SceneFields;
  /** Set when the background runs under the status bar. */
  isFullScreen?: boolean;
}

/**
 * Fills its parent with the design's photo or preset scene. `useDesignScene` gives the tone.
 * A photo can have any brightness, so text over it needs the `overlay` colour behind it.
 */
export function DesignBackground({
  design,
  isFullScreen,
}: DesignBackgroundProps): ReactElement {
  const { services, missingPhotos } = useRuntime();
  const scene = useDesignScene(design);
  if (scene.kind === 'preset') {
    return <SceneBackground sceneId={scene.sceneId} />;
  }
  return (
    <View
      aria-hidden
      testID="scene-photo-background"
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Image
        source={services.photos.getPhotoUri(scene.fileName)}
        alt=""
        contentFit="cover"
        // The disk cache would keep a copy of the photo after its deletion.
        cachePolicy="memory"
        onError={() => missingPhotos.addFileName(scene.fileName)}
        testID="scene-photo-image"
        style={StyleSheet.absoluteFill}
      />
      {isFullScreen && <StatusBarScrim />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: COLORS.dark.background, pointerEvents: 'none' },
});
