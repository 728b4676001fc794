import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { spacing } from '../../../styles/tokens';

interface PanelSectionProps {
  title: string;
  /** Grows into the panel's free height. */
  isStretched?: boolean;
  children: ReactNode;
}

export function PanelSection({
  title,
  isStretched,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <View style={[styles.section, isStretched && styles.stretched]}>
      <AppText variant="smallLabel" color="secondaryText">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  stretched: { flexGrow: 1 },
});
