import isEqual from 'fast-deep-equal';
import type { Design } from './design';
import { type DesignContent, getDesignContent } from './designEdits';
import { createHistory, type EditHistory } from './editHistory';

export interface StudioDraft {
  /** The design as it was opened or last saved. */
  baseDesign: Design;
  history: EditHistory<DesignContent>;
}

export function createDraft(baseDesign: Design): StudioDraft {
  return { baseDesign, history: createHistory(getDesignContent(baseDesign)) };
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
