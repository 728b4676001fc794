import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { Design } from '../../domain/design';
import { getRemainingTaps } from '../../domain/unlocking';
import { useDesign } from '../../hooks/useDesign';
import { useRuntime } from '../../hooks/useRuntime';
import { designStrings } from '../../localization/design';

/**
 * Returns the design to play and records it in Recents. For an unknown,
 * deleted or locked `designId`, returns undefined and leaves for Home with a toast.
 */
export function useBoardDesign(designId: string): Design | undefined {
  const { library, tapCounter, toasts } = useRuntime();
  const navigation = useNavigation();
  const design = useDesign(designId);

  // On focus only: Studio can delete the design while it covers this screen.
  useFocusEffect(
    useCallback(() => {
      if (design && library.isDesignUnlocked(design)) {
        library.addRecent(design.id);
        return;
      }
      const { lifetimeTaps } = tapCounter.liveStore.getState();
      toasts.showToast(
        design
          ? designStrings.formatLocked(
              design.name,
              getRemainingTaps(design, lifetimeTaps),
            )
          : designStrings.notFound,
      );
      navigation.dispatch(StackActions.popTo('Home'));
    }, [design, library, navigation, tapCounter, toasts]),
  );

  return design && library.isDesignUnlocked(design) ? design : undefined;
}
