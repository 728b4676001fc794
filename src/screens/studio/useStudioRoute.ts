import {
  type RouteProp,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { STARTER_DESIGN } from '../../data/starterDesign';
import type { Design } from '../../domain/design';
import { useRuntime } from '../../hooks/useRuntime';
import { studioStrings } from '../../localization/studio';
import { findOpenableDesign } from '../../runtime/findOpenableDesign';

type StudioRoute = RouteProp<
  Pick<ReactNavigation.RootParamList, 'Studio'>,
  'Studio'
>;

/**
 * Opens the design that the route asks for, and keeps the route naming the open design.
 * Unsaved changes from an earlier launch open first, so `requestDesign` asks about them.
 */
export function useStudioRoute(requestDesign: (design: Design) => void): void {
  const runtime = useRuntime();
  const { library, studio, toasts } = runtime;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { designId, isNew } = useRoute<StudioRoute>().params ?? {};
  const baseDesign = useStore(studio.store, ({ draft }) => draft?.baseDesign);
  const isClosed = baseDesign === undefined;

  function getOpenId(): string | undefined {
    return studio.store.getState().draft?.baseDesign.id;
  }

  const openRequestedDesign = useEffectEvent(() => {
    const isRestored = getOpenId() === undefined && studio.restoreDraft();
    const design = isNew
      ? library.createCopy(STARTER_DESIGN)
      : designId && findOpenableDesign(runtime, designId);
    if (design && design.id !== getOpenId()) {
      requestDesign(design);
    } else if (isRestored) {
      toasts.showToast(studioStrings.restored);
    } else if (getOpenId() === undefined) {
      studio.openDesign(library.getCurrentDesign());
    }
  });

  const updateRouteParams = useEffectEvent(() => {
    // A new design has no link until it is saved.
    const linkedId = library.findDesign(getOpenId() ?? '')?.id;
    if (isNew || designId !== linkedId) {
      navigation.setParams({ designId: linkedId, isNew: undefined });
    }
  });

  useEffect(() => {
    if (isFocused) {
      openRequestedDesign();
    }
  }, [isFocused, isClosed, designId, isNew]);

  useEffect(() => {
    if (isFocused) {
      updateRouteParams();
    }
  }, [isFocused, baseDesign, designId, isNew]);

  useEffect(() => studio.closeDraft, [studio]);
}
