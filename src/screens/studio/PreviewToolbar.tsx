import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { Icon } from '../../components/controls/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { studioStrings } from '../../localization/studio';
import { createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';

interface PreviewToolbarProps {
  name: string;
  onOpenMenu: () => void;
  onNext: () => void;
}

/** Below this toolbar width at the default font scale, the name needs the room. */
const MIN_WIDTH_FOR_NEXT_LABEL = 280;

export function PreviewToolbar({
  name,
  onOpenMenu,
  onNext,
}: PreviewToolbarProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowLayout();
  const [width, setWidth] = useState(Infinity);
  const hasNextLabel = width / fontScale >= MIN_WIDTH_FOR_NEXT_LABEL;
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.toolbar}
    >
      <Touchable
        label={studioStrings.formatMenuLabel(name)}
        onPress={onOpenMenu}
        testID="studio-name-button"
        style={[styles.button, styles.shrinking]}
      >
        <AppText
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          variant="smallLabel"
          numberOfLines={1}
          testID="studio-name-text"
          style={styles.shrinking}
        >
          {name}
        </AppText>
        <Icon name="pencil-outline" size={16} />
      </Touchable>
      <Touchable
        label={studioStrings.nextKeycap}
        onPress={onNext}
        testID="studio-next-button"
        style={styles.button}
      >
        {hasNextLabel && (
          <AppText
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            variant="smallLabel"
          >
            {studioStrings.nextKeycap}
          </AppText>
        )}
        <Icon name="chevron-right" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    // Bursts and pulses pass behind the buttons.
    zIndex: 1,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
  },
  shrinking: { flexShrink: 1 },
}));
