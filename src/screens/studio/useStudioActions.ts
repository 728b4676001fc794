import {
  CommonActions,
  type Route,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { STARTER_DESIGN } from '../../data/starterDesign';
import type { Design } from '../../domain/design';
import { appendNameSuffix, findNextDesign } from '../../domain/designEdits';
import {
  getEditedDesign,
  hasUnsavedChanges,
  type StudioDraft,
} from '../../domain/studioDraft';
import { useRuntime } from '../../hooks/useRuntime';
import { studioDialogStrings, studioStrings } from '../../localization/studio';

export type StudioDialogState =
  | { kind: 'menu' }
  | { kind: 'delete' }
  /** `proceed` runs once the changes are saved or discarded. */
  | { kind: 'unsaved'; proceed: () => void };

export interface StudioActions {
  dialog: StudioDialogState | null;
  setDialog(dialog: StudioDialogState | null): void;
  /** Opens `design`, after asking about any unsaved changes. */
  requestDesign(design: Design): void;
  requestNewDesign(): void;
  requestNextDesign(draft: StudioDraft): void;
  /** Returns whether the design was saved. */
  saveDesign(draft: StudioDraft): boolean;
  /** Saves the edited design as a new one and opens it. The original stays as last saved. */
  duplicateDesign(draft: StudioDraft): void;
  deleteDesign(draft: StudioDraft): void;
}

function isBoardOfDesign({ name, params }: Route<string>, id: string): boolean {
  return (
    name === 'Board' &&
    params !== undefined &&
    'designId' in params &&
    params.designId === id
  );
}

export function useStudioActions(): StudioActions {
  const { library, studio, toasts } = useRuntime();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<StudioDialogState | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (hasUnsavedChanges(studio.store.getState().draft)) {
          event.preventDefault();
          const proceed = (): void => navigation.dispatch(event.data.action);
          setDialog({ kind: 'unsaved', proceed });
        }
      }),
    [navigation, studio],
  );

  function requestDesign(design: Design): void {
    // Saving at the prompt can update `design` itself, so it is read again.
    const proceed = (): void =>
      studio.openDesign(library.findDesign(design.id) ?? design);
    if (hasUnsavedChanges(studio.store.getState().draft)) {
      setDialog({ kind: 'unsaved', proceed });
    } else {
      setDialog(null);
      proceed();
    }
  }

  /** Makes Back lead to the user's copy, not to the design that it was made from. */
  function redirectBoards(originalId: string, designId: string): void {
    navigation
      .getState()
      ?.routes.filter(route => isBoardOfDesign(route, originalId))
      .forEach(route =>
        navigation.dispatch({
          ...CommonActions.setParams({ designId }),
          source: route.key,
        }),
      );
  }

  function leaveDesignScreens(designId: string): void {
    navigation.dispatch(state => {
      const routes = state.routes
        .slice(0, -1)
        .filter(route => !isBoardOfDesign(route, designId));
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }

  return {
    dialog,
    setDialog,
    requestDesign,
    requestNewDesign: () => requestDesign(library.createCopy(STARTER_DESIGN)),
    requestNextDesign: ({ baseDesign, openedDesignId }) => {
      const designs = library.listDesigns().filter(library.isDesignUnlocked);
      requestDesign(findNextDesign(designs, openedDesignId) ?? baseDesign);
    },
    saveDesign: ({ baseDesign }) => {
      const savedDesign = studio.saveDraft();
      if (savedDesign && baseDesign.isCatalog) {
        redirectBoards(baseDesign.id, savedDesign.id);
        toasts.showToast(studioStrings.savedCopy, 'success');
      }
      return savedDesign !== null;
    },
    duplicateDesign: draft => {
      const design = getEditedDesign(draft);
      const name = appendNameSuffix(
        design.name,
        studioDialogStrings.copySuffix,
      );
      const copy = library.saveDesign(library.createCopy({ ...design, name }));
      setDialog(null);
      if (copy) {
        library.addRecent(copy.id);
        studio.openDesign(copy);
        toasts.showToast(studioDialogStrings.formatDuplicated(name), 'success');
      }
    },
    deleteDesign: ({ baseDesign }) => {
      setDialog(null);
      // Dropping the unsaved changes first lets the screen close without a prompt.
      studio.openDesign(baseDesign);
      leaveDesignScreens(baseDesign.id);
      library.deleteDesign(baseDesign.id);
      toasts.showToast(studioDialogStrings.formatDeleted(baseDesign.name));
    },
  };
}
