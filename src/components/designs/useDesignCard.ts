import { useNavigation } from '@react-navigation/native';
import type { Design } from '../../domain/design';
import { getRemainingTaps } from '../../domain/unlocking';
import { useRuntime } from '../../hooks/useRuntime';
import { useStoreWhileFocused } from '../../hooks/useStoreWhileFocused';
import { designStrings } from '../../localization/design';
import { galleryStrings } from '../../localization/gallery';
import type { TouchableProps } from '../controls/Touchable';

const ACCESSIBILITY_ACTIONS = [
  { name: 'previewSound', label: galleryStrings.previewSound },
];
const LONG_PRESS_DELAY_MS = 350;

interface DesignCardBehavior {
  /** 0 when the design is unlocked. */
  remainingTaps: number;
  /** The material and size, or the taps still needed. */
  caption: string;
  touchableProps: TouchableProps;
}

/** A tap opens Board, or explains the lock. A long press previews the switch. */
export function useDesignCard(design: Design): DesignCardBehavior {
  const navigation = useNavigation();
  const { audioEngine, tapCounter, toasts } = useRuntime();
  const remainingTaps = useStoreWhileFocused(tapCounter.flushedStore, totals =>
    getRemainingTaps(design, totals.lifetimeTaps),
  );
  const caption =
    remainingTaps > 0
      ? designStrings.formatRemainingTaps(remainingTaps)
      : designStrings.formatSummary(design);

  function openDesign(): void {
    if (remainingTaps > 0) {
      toasts.showToast(designStrings.formatLocked(design.name, remainingTaps));
    } else {
      navigation.navigate('Board', { designId: design.id });
    }
  }

  function previewSound(): void {
    audioEngine.previewBank(design.switchBankId);
  }

  return {
    remainingTaps,
    caption,
    touchableProps: {
      label:
        remainingTaps > 0
          ? designStrings.formatLocked(design.name, remainingTaps)
          : `${design.name}, ${caption}`,
      onPress: openDesign,
      onLongPress: previewSound,
      delayLongPress: LONG_PRESS_DELAY_MS,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: previewSound,
    },
  };
}
