import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Svg } from 'react-native-svg';
import { getScene, type SceneId } from '../../data/scenes';
import { createFrame } from './drawing/layers';
import { getSceneLayers } from './getSceneLayers';
import { SceneLayer } from './SceneLayer';

interface SceneBackgroundProps {
  /** Null or an unknown id selects the default scene. */
  sceneId: string | null;
}

/** Beyond this ratio of the sides the artwork is cropped, which bounds its shape count. */
const MAX_ASPECT_RATIO = 3;

/** Rounds to one decimal of the side ratio, so that a small resize does not redraw. */
function quantizeAspectRatio(width: number, height: number): number {
  const sideRatio = Math.max(width / height, height / width);
  const rounded = Math.min(Math.round(sideRatio * 10) / 10, MAX_ASPECT_RATIO);
  return width >= height ? rounded : 1 / rounded;
}

function renderArtwork(sceneId: SceneId, aspectRatio: number): ReactElement {
  const frame = createFrame(aspectRatio);
  return (
    <Svg
      key={sceneId}
      width="100%"
      height="100%"
      viewBox={`0 0 ${frame.width} ${frame.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      {getSceneLayers(sceneId, aspectRatio).map((layer, index) => (
        <SceneLayer key={index} layer={layer} />
      ))}
    </Svg>
  );
}

/** Fills its parent with a static scene, composed for the parent's aspect ratio. */
export const SceneBackground = memo(function SceneBackgroundView({
  sceneId,
}: SceneBackgroundProps): ReactElement {
  const scene = getScene(sceneId);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setAspectRatio(quantizeAspectRatio(width, height));
    }
  }

  return (
    <View
      aria-hidden
      testID={`scene-${scene.id}-background`}
      onLayout={handleLayout}
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        { backgroundColor: scene.baseColor },
      ]}
    >
      {aspectRatio !== null && renderArtwork(scene.id, aspectRatio)}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
