import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { DesignArtwork } from '../../components/designs/DesignArtwork';
import { useDesignCard } from '../../components/designs/useDesignCard';
import type { Design } from '../../domain/design';
import { radii, spacing } from '../../styles/tokens';

const ARTWORK_ASPECT_RATIO = 1.2;

interface DesignTileProps {
  design: Design;
  width: number;
  testID: string;
}

/** The compact card of the Favourites and Recents rows. */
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
        <DesignArtwork
          design={design}
          width={width}
          height={Math.round(width / ARTWORK_ASPECT_RATIO)}
        />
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
