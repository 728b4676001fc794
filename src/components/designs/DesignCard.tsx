import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Design } from '../../domain/design';
import { galleryStrings } from '../../localization/gallery';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { DesignArtwork } from './DesignArtwork';
import { FavoriteStar } from './FavoriteStar';
import { useDesignCard } from './useDesignCard';

const ARTWORK_ASPECT_RATIO = 1.2;

interface DesignCardProps {
  design: Design;
  width: number;
  testID: string;
}

export const DesignCard = memo(function DesignCardView({
  design,
  width,
  testID,
}: DesignCardProps): ReactElement {
  const styles = useStyles();
  const { remainingTaps, caption, touchableProps } = useDesignCard(design);
  const artworkHeight = Math.round(width / ARTWORK_ASPECT_RATIO);
  const isLocked = remainingTaps > 0;

  return (
    <View style={[styles.card, { width }]}>
      <Touchable {...touchableProps} testID={testID} style={styles.content}>
        <View>
          <DesignArtwork design={design} width={width} height={artworkHeight} />
          {isLocked && (
            <>
              <View style={[styles.badge, styles.lockBadge]}>
                <Icon name="lock" size={16} />
              </View>
              <View style={styles.progressTrack}>
                <View
                  style={[
                    styles.progress,
                    { width: width * (1 - remainingTaps / design.unlockTaps) },
                  ]}
                />
              </View>
            </>
          )}
          {!design.isCatalog && (
            <View style={styles.badge}>
              <AppText variant="smallLabel">
                {galleryStrings.userDesignBadge}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {design.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        </View>
      </Touchable>
      <FavoriteStar
        design={design}
        style={[styles.star, { top: artworkHeight + spacing.sm }]}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { flexGrow: 1, borderRadius: radii.lg, overflow: 'hidden' },
  text: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: 36,
  },
  star: { position: 'absolute', right: 0 },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  lockBadge: { paddingHorizontal: 6, paddingVertical: 6 },
  progressTrack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.border,
  },
  progress: { height: 4, backgroundColor: colors.primary },
}));
