import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { DesignArtwork } from './DesignArtwork';
import { useDesignCard } from './useDesignCard';
import type { Design } from '../../domain/design';
import { radii, spacing } from '../../styles/tokens';

interface DesignTileProps {
  design: Design;
  width: number;
  testID: string;
}

/** A compact card, for horizontal rows. */
export const DesignTile = memo(function DesignTileView({
  design,
  width,
  testID,
}: DesignTileProps): ReactElement {
  const { remainingTaps, touchableProps } = useDesignCard(design);
  return (
    <Touchable
      {...touchableProps}
      testID={testID}
      style={[styles.tile, { width }]}
    >
      <View style={styles.artwork}>
        <DesignArtwork design={design} width={width} />
      </View>
      <View style={styles.caption}>
        {remainingTaps > 0 && <Icon name="lock" size={13} />}
        <AppText variant="smallLabel" numberOfLines={1} style={styles.name}>
          {design.name}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  artwork: { borderRadius: radii.md, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  name: { flexShrink: 1 },
});
