import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { spacing } from '../../../styles/tokens';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({
  title,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="smallLabel" color="secondaryText">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
