import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime, useServices } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { BannerAd } from '../../services/ads';
import { createThemedStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { AdCreative } from './AdCreative';

const FOOTER_AD_HEIGHT = 56;

/** A phone in landscape has no height for a footer. Null for a subscriber. */
function useAdPosition(): 'header' | 'footer' | null {
  const { subscription } = useRuntime();
  const adsRemoved = useStore(subscription.store, state => state.adsRemoved);
  const position = useWindowLayout().isShort ? 'header' : 'footer';
  return adsRemoved ? null : position;
}

/** Has its full `height` from the first frame, so the layout does not shift. */
function AdSlot({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const { ads } = useServices();
  const [ad, setAd] = useState<BannerAd | null>(null);

  useFocusEffect(
    useCallback(() => {
      setAd(ads.showBanner());
      return () => ads.hide();
    }, [ads]),
  );

  return (
    <View testID="ad-banner" style={[styles.slot, { minHeight: height }]}>
      {ad && <AdCreative ad={ad} height={height} />}
    </View>
  );
}

/** Goes before a header's buttons. A screen renders this and `FooterAd`; at most one is visible. */
export function HeaderAd(): ReactElement | null {
  const styles = useStyles();
  return useAdPosition() === 'header' ? (
    <View style={styles.header}>
      <AdSlot height={MIN_TOUCH_SIZE} />
    </View>
  ) : null;
}

/** Goes after a screen's scrolling content. It clears the bottom safe area. */
export function FooterAd(): ReactElement | null {
  const styles = useStyles();
  const { paddingLeft, paddingRight } = useScreenPadding();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return useAdPosition() === 'footer' ? (
    <View style={[styles.footer, { paddingLeft, paddingRight, paddingBottom }]}>
      <AdSlot height={FOOTER_AD_HEIGHT} />
    </View>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  header: { width: 320, maxWidth: '50%' },
  footer: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  slot: { width: '100%', maxWidth: 468 },
}));
