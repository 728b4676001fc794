import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SceneFields, useDesignScene } from '../../hooks/useDesignScene';
import { useRuntime } from '../../hooks/useRuntime';
import { COLORS } from '../../styles/colors';
import { SceneBackground } from './SceneBackground';

interface DesignBackgroundProps {
  design: SceneFields;
}

/** The lightest scrim at which the dark scheme's `text` colour keeps 4.5:1 over a white photo. */
export const PHOTO_SCRIM_COLOR = 'rgba(0, 0, 0, 0.57)';

/** Fills its parent with the design's photo or preset scene. `useDesignScene` gives the tone. */
export function DesignBackground({
  design,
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
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: COLORS.dark.background, pointerEvents: 'none' },
  scrim: { backgroundColor: PHOTO_SCRIM_COLOR },
});
