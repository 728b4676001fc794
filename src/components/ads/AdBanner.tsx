import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import type { BannerAd } from '../../services/ads';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AD_HEIGHT, AdCreative } from './AdCreative';

const MAX_AD_WIDTH = 468;

function AdSlot(): ReactElement {
  const styles = useStyles();
  const { ads } = useServices();
  const { paddingLeft, paddingRight } = useScreenPadding();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const [ad, setAd] = useState<BannerAd | null>(null);

  useFocusEffect(
    useCallback(() => {
      setAd(ads.showBanner());
      return () => ads.hide();
    }, [ads]),
  );

  return (
    <View
      testID="ad-banner"
      style={[styles.footer, { paddingLeft, paddingRight, paddingBottom }]}
    >
      <View style={styles.slot}>{ad && <AdCreative ad={ad} />}</View>
    </View>
  );
}

/**
 * A screen's footer, placed after its scrolling content. It has its full height from the first
 * frame, clears the bottom safe area, and renders nothing for a subscriber.
 */
export function AdBanner(): ReactElement | null {
  const { subscription } = useRuntime();
  const adsRemoved = useStore(subscription.store, state => state.adsRemoved);
  return adsRemoved ? null : <AdSlot />;
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  slot: { width: '100%', maxWidth: MAX_AD_WIDTH, minHeight: AD_HEIGHT },
}));
