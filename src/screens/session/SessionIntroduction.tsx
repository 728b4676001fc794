import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/controls/AppText';
import { KeyboardThumbnail } from '../../components/keyboard/KeyboardThumbnail';
import { SESSION_DESIGN } from '../../data/sessionDesign';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sessionStrings } from '../../localization/session';
import { spacing } from '../../styles/tokens';

/** Shares of the window, which leave room for the text beside the thumbnail and the choices below it. */
const MAX_THUMBNAIL_WIDTH_RATIO = 0.32;
const MAX_THUMBNAIL_HEIGHT_RATIO = 0.15;

export function SessionIntroduction(): ReactElement {
  const { width, height, isLargeText } = useWindowLayout();
  const size = Math.min(
    width * MAX_THUMBNAIL_WIDTH_RATIO,
    height * MAX_THUMBNAIL_HEIGHT_RATIO,
  );
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <KeyboardThumbnail design={SESSION_DESIGN} width={size} height={size} />
      )}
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
