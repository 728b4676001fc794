import { CommonActions, useNavigation } from '@react-navigation/native';
import { colord } from 'colord';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { getScene } from '../../data/scenes';
import { adStrings } from '../../localization/ads';
import type { BannerAd } from '../../services/ads';
import { ColorSchemeContext, createThemedStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { MAX_PINNED_FONT_SCALE } from '../../styles/typography';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { KeyboardThumbnail } from '../keyboard/KeyboardThumbnail';
import { SceneBackground } from '../scenes/SceneBackground';

const KEYBOARD_SIZE = 76;
const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE,
};

interface AdCreativeProps {
  ad: BannerAd;
  /** In dp, at the default text size. */
  height: number;
}

/** The scene fades to its base colour behind the text, which keeps the text's contrast. */
function AdBackground({ sceneId }: { sceneId: string | null }): ReactElement {
  const baseColor = colord(getScene(sceneId).baseColor);
  const backgroundImage = `linear-gradient(to right, ${baseColor.alpha(0.6).toRgbString()} 55%, ${baseColor.alpha(0).toRgbString()})`;
  return (
    <>
      <SceneBackground sceneId={sceneId} />
      <View style={[StyleSheet.absoluteFill, { backgroundImage }]} />
    </>
  );
}

function AdContent({ ad, height }: AdCreativeProps): ReactElement {
  const styles = useStyles();
  const { title, message, artwork } = ad;
  return (
    <View style={[styles.content, { minHeight: height }]}>
      {artwork && <AdBackground sceneId={artwork.sceneId} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText {...LINE_PROPS} variant="smallLabel" style={styles.badge}>
            {adStrings.badge}
          </AppText>
          <AppText {...LINE_PROPS} variant="label" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText {...LINE_PROPS} variant="caption">
          {message}
        </AppText>
      </View>
      {artwork && (
        <View style={[styles.keyboard, { height }]}>
          <KeyboardThumbnail
            design={artwork}
            width={KEYBOARD_SIZE}
            height={KEYBOARD_SIZE}
          />
        </View>
      )}
    </View>
  );
}

export function AdCreative({ ad, height }: AdCreativeProps): ReactElement {
  const navigation = useNavigation();
  const appScheme = useContext(ColorSchemeContext);
  const { title, message, artwork, destination } = ad;
  const content = (
    <ColorSchemeContext
      value={artwork ? getScene(artwork.sceneId).tone : appScheme}
    >
      <AdContent ad={ad} height={height} />
    </ColorSchemeContext>
  );
  if (destination === null) {
    return content;
  }
  return (
    <Touchable
      role="link"
      label={adStrings.formatLabel(title, message)}
      onPress={() =>
        navigation.dispatch(
          CommonActions.navigate(destination.name, destination.params, {
            pop: true,
          }),
        )
      }
      testID="ad-banner-link"
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  badge: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.text,
    color: colors.card,
    fontSize: 11,
    lineHeight: 16,
    overflow: 'hidden',
  },
  keyboard: {
    paddingTop: spacing.xs,
    transform: [{ rotate: '-8deg' }],
  },
}));
