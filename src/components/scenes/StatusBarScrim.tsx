import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The lightest scrim at which the status bar's light text keeps 4.5:1 over a white photo. */
export const STATUS_BAR_SCRIM_COLOR = 'rgba(0, 0, 0, 0.57)';
const FADE_HEIGHT = 56;

/** Darkens a photo behind the status bar, and fades out below it. */
export function StatusBarScrim(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  return top > 0 ? (
    <View>
      <View style={[styles.scrim, { height: top }]} />
      <View style={styles.fade} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: STATUS_BAR_SCRIM_COLOR },
  fade: {
    height: FADE_HEIGHT,
    backgroundImage: `linear-gradient(${STATUS_BAR_SCRIM_COLOR}, rgba(0, 0, 0, 0.2) 45%, transparent)`,
  },
});
