import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';

interface SceneSwatchProps {
  children: ReactNode;
}

/** The frame around a scene or photo in an option tile. */
export function SceneSwatch({ children }: SceneSwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
  frame: {
    width: '100%',
    aspectRatio: 1.6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
