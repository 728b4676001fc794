import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Design } from '../../domain/design';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { galleryStrings } from '../../localization/gallery';
import { createThemedStyles } from '../../styles/theme';
import { radii, shadows, spacing } from '../../styles/tokens';
import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { ProgressBar } from '../controls/ProgressBar';
import { Touchable } from '../controls/Touchable';
import { DesignArtwork, getArtworkHeight } from './DesignArtwork';
import { FavoriteStar } from './FavoriteStar';
import { useDesignCard } from './useDesignCard';

/** On a narrower card the star moves onto the artwork, so that the text has the full width. */
const MIN_INLINE_STAR_WIDTH = 156;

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
  const artworkHeight = getArtworkHeight(width);
  const isStarInline =
    width >= MIN_INLINE_STAR_WIDTH * useWindowLayout().fontScale;
  const isLocked = remainingTaps > 0;

  return (
    <View style={[styles.card, { width }]}>
      <Touchable {...touchableProps} testID={testID} style={styles.content}>
        <View>
          <DesignArtwork design={design} width={width} />
          {isLocked && (
            <>
              <View style={[styles.badge, styles.lockBadge]}>
                <Icon name="lock" size={16} />
              </View>
              <ProgressBar
                progress={1 - remainingTaps / design.unlockTaps}
                style={styles.progress}
              />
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
        <View style={[styles.text, isStarInline && styles.textBesideStar]}>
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
        isOverArtwork={!isStarInline}
        style={[
          styles.star,
          isStarInline && { top: artworkHeight + spacing.sm },
        ]}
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
  text: { padding: spacing.md, paddingRight: spacing.sm },
  textBesideStar: { paddingRight: 36 },
  star: { position: 'absolute', top: 0, right: 0 },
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
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
}));
