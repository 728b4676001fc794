import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ColorSchemeContext } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { BACKDROP_COLOR, BACKDROP_IMAGE } from './artworkColors';

/** A dark, spotlit card. Its children take the dark scheme's colours. */
export function PodiumBackdrop({
  style,
  ...viewProps
}: ViewProps): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      <View {...viewProps} style={[styles.backdrop, style]} />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: BACKDROP_COLOR,
    backgroundImage: BACKDROP_IMAGE,
  },
});
