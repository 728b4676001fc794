import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

/** Keeps text legible where a scene's artwork is bright or busy. */
export function TextPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    maxWidth: '100%',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.overlay,
  },
}));
