import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Design } from '../../domain/design';
import { KeyboardThumbnail } from '../keyboard/KeyboardThumbnail';
import { DesignBackground } from '../scenes/DesignBackground';

/** Share of the artwork's width and height that the keyboard may fill. */
const KEYBOARD_SCALE = 0.8;
const ASPECT_RATIO = 1.2;

interface DesignArtworkProps {
  design: Design;
  width: number;
}

export function getArtworkHeight(width: number): number {
  return Math.round(width / ASPECT_RATIO);
}

/** A static keyboard on its scene. */
export const DesignArtwork = memo(function DesignArtworkView({
  design,
  width,
}: DesignArtworkProps): ReactElement {
  const height = getArtworkHeight(width);
  return (
    <View style={[styles.artwork, { width, height }]}>
      <DesignBackground design={design} />
      <KeyboardThumbnail
        design={design}
        width={width * KEYBOARD_SCALE}
        height={height * KEYBOARD_SCALE}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
