import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconName;
  accent?: Accent;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

/** The layout of a list row: icon tile, title, description and a trailing element. */
export function RowContent({
  title,
  description,
  icon,
  accent = 'blue',
  children,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} accent={accent} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
});
