import isEqual from 'fast-deep-equal';
import type { Design } from './design';
import {
  type DesignContent,
  diffDesigns,
  getDesignContent,
} from './designEdits';
import { createHistory, type EditHistory, recordEdit } from './editHistory';

export interface StudioDraft {
  /** The design as it was opened or last saved. */
  baseDesign: Design;
  /** Differs from `baseDesign.id` once a catalog design is saved as a copy. */
  openedDesignId: string;
  history: EditHistory<DesignContent>;
}

export function createDraft(baseDesign: Design): StudioDraft {
  return {
    baseDesign,
    openedDesignId: baseDesign.id,
    history: createHistory(getDesignContent(baseDesign)),
  };
}

/** Opens `latestDesign` with the changes from `baseDesign` to `editedDesign` as one undo step. */
export function createRestoredDraft(
  baseDesign: Design,
  editedDesign: Design,
  latestDesign: Design,
): StudioDraft {
  const draft = createDraft(latestDesign);
  const edit = diffDesigns(
    getDesignContent(baseDesign),
    getDesignContent(editedDesign),
  );
  const { history } = draft;
  return {
    ...draft,
    history: recordEdit(history, { ...history.present, ...edit }),
  };
}

export function getEditedDesign({ baseDesign, history }: StudioDraft): Design {
  return { ...baseDesign, ...history.present };
}

export function hasUnsavedChanges(draft: StudioDraft | null): boolean {
  return (
    draft !== null &&
    !isEqual(draft.history.present, getDesignContent(draft.baseDesign))
  );
}
