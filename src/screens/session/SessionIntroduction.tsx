import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { KeyboardThumbnail } from '../../components/keyboard/KeyboardThumbnail';
import { SESSION_DESIGN } from '../../data/sessionDesign';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sessionStrings } from '../../localization/session';
import { spacing } from '../../styles/tokens';

/** The thumbnail follows the window's height, which leaves room for the choices on a short window. */
const THUMBNAIL_HEIGHT_RATIO = 0.15;

export function SessionIntroduction(): ReactElement {
  const size = Math.round(useWindowLayout().height * THUMBNAIL_HEIGHT_RATIO);
  return (
    <View style={styles.row}>
      <KeyboardThumbnail design={SESSION_DESIGN} width={size} height={size} />
      <View style={styles.text}>
        <AppText variant="title">{sessionStrings.tagline}</AppText>
        <AppText variant="caption">{sessionStrings.introduction}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xs },
});
