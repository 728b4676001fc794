import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import {
  DesignTileList,
  type DesignTileListProps,
} from '../../components/designs/DesignTileList';
import { spacing } from '../../styles/tokens';

interface DesignRowProps extends DesignTileListProps {
  title: string;
}

export function DesignRow({
  title,
  ...listProps
}: DesignRowProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <DesignTileList {...listProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
