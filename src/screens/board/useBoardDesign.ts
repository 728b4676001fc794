import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { Design } from '../../domain/design';
import { useDesign } from '../../hooks/useDesign';
import { useRuntime } from '../../hooks/useRuntime';
import { findOpenableDesign } from '../../runtime/findOpenableDesign';

/**
 * Returns the design to play and records it in Recents. For an unknown,
 * deleted or locked `designId`, returns undefined and leaves for Home with a toast.
 */
export function useBoardDesign(designId: string): Design | undefined {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const design = useDesign(designId);

  // On focus only: Studio can delete the design while it covers this screen.
  useFocusEffect(
    useCallback(() => {
      if (findOpenableDesign(runtime, designId)) {
        runtime.library.addRecent(designId);
      } else {
        navigation.dispatch(StackActions.popTo('Home'));
      }
    }, [designId, navigation, runtime]),
  );

  return design && runtime.library.isDesignUnlocked(design)
    ? design
    : undefined;
}
