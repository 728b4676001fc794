import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Design, designSchema, type KeyboardSize } from '../domain/design';
import {
  type DesignContent,
  type DesignEdit,
  resizeKeyboard,
} from '../domain/designEdits';
import {
  closeGroup,
  type EditHistory,
  getGroupStart,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../domain/editHistory';
import { createLocalId } from '../domain/random';
import {
  createDraft,
  createRestoredDraft,
  getEditedDesign,
  hasUnsavedChanges,
  type StudioDraft,
} from '../domain/studioDraft';
import type { PhotoImportResult } from '../services/photos';
import type { Services } from '../services/services';
import type { DesignLibrary } from './designLibrary';
import type { Database } from './persistence/database';
import { createStoredValue } from './persistence/storedValue';

export interface StudioState {
  /** Null while Studio is closed. */
  draft: StudioDraft | null;
  /** The file name reserved for the photo import in progress. */
  importFileName: string | null;
}

export interface StudioStore {
  store: StoreApi<StudioState>;
  /** Replaces the draft, including any unsaved changes. */
  openDesign(design: Design): void;
  /** Opens the persisted unsaved changes as one undo step. Returns false when there are none. */
  restoreDraft(): boolean;
  /** Drops the history. Unsaved changes stay persisted. */
  closeDraft(): void;
  /** Consecutive edits with one `groupKey` form one undo step, until `closeEditGroup`. */
  editDesign(edit: DesignEdit, groupKey?: string): void;
  closeEditGroup(): void;
  /** Consecutive resizes form one undo step and start from the same keys, so trying a small size loses none. */
  resizeDesign(size: KeyboardSize): void;
  undoEdit(): void;
  redoEdit(): void;
  /** Keeps the history. Returns null, and changes nothing, when the write fails. */
  saveDraft(): Design | null;
  /** On success the photo becomes the draft's scene. */
  importPhoto(): Promise<PhotoImportResult>;
  /** The photos that the draft, its history and the import in progress refer to. */
  listPhotoFileNames(): string[];
}

type History = EditHistory<DesignContent>;

const RESIZE_GROUP_KEY = 'size';

const CLOSED_STATE: StudioState = { draft: null, importFileName: null };

const persistedDraftSchema = z
  .object({ baseDesign: designSchema, editedDesign: designSchema })
  .nullable();

export function createStudioStore(
  database: Database,
  library: DesignLibrary,
  { clock, photos, random }: Pick<Services, 'clock' | 'photos' | 'random'>,
): StudioStore {
  const store = createStore(() => CLOSED_STATE);
  const persistedDraft = createStoredValue(
    database,
    'studioDraft',
    persistedDraftSchema,
    null,
  );

  function setDraft(draft: StudioDraft): void {
    if (hasUnsavedChanges(draft)) {
      const editedDesign = getEditedDesign(draft);
      persistedDraft.set({ baseDesign: draft.baseDesign, editedDesign });
    } else {
      persistedDraft.reset();
    }
    store.setState({ draft });
  }

  function updateHistory(update: (history: History) => History): void {
    const { draft } = store.getState();
    if (draft) {
      setDraft({ ...draft, history: update(draft.history) });
    }
  }

  function editDesign(edit: DesignEdit, groupKey?: string): void {
    updateHistory(history =>
      recordEdit(history, { ...history.present, ...edit }, groupKey),
    );
  }

  function openDesign(design: Design): void {
    setDraft(createDraft(design));
    store.setState({ importFileName: null });
  }

  return {
    store,
    openDesign,
    restoreDraft: () => {
      const record = persistedDraft.get();
      if (record) {
        const { baseDesign, editedDesign } = record;
        // Sound Lab or an import can change the design while Studio is closed.
        const latestDesign = library.findDesign(baseDesign.id) ?? baseDesign;
        setDraft(createRestoredDraft(baseDesign, editedDesign, latestDesign));
      }
      return record !== null;
    },
    closeDraft: () => store.setState(CLOSED_STATE),
    editDesign,
    closeEditGroup: () => updateHistory(closeGroup),
    resizeDesign: size =>
      updateHistory(history => {
        const design = getGroupStart(history, RESIZE_GROUP_KEY);
        const resizedDesign = { ...design, ...resizeKeyboard(design, size) };
        return recordEdit(history, resizedDesign, RESIZE_GROUP_KEY);
      }),
    undoEdit: () => updateHistory(undoEdit),
    redoEdit: () => updateHistory(redoEdit),
    saveDraft: () => {
      const { draft } = store.getState();
      const savedDesign = draft && library.saveDesign(getEditedDesign(draft));
      if (savedDesign) {
        library.addRecent(savedDesign.id);
        setDraft({
          ...draft,
          baseDesign: savedDesign,
          history: closeGroup(draft.history),
        });
      }
      return savedDesign;
    },
    importPhoto: async () => {
      const fileName = `${createLocalId(random, clock.getDate())}.jpg`;
      store.setState({ importFileName: fileName });
      const result = await photos.importPhoto(fileName);
      if (store.getState().importFileName !== fileName) {
        // The draft that requested the photo was closed or replaced.
        return 'cancelled';
      }
      if (result === 'imported') {
        editDesign({ sceneId: null, scenePhotoUri: fileName });
      }
      store.setState({ importFileName: null });
      return result;
    },
    listPhotoFileNames: () => {
      const { draft, importFileName } = store.getState();
      const { past = [], present, future = [] } = draft?.history ?? {};
      const record = persistedDraft.get();
      return [...past, present, ...future, record?.editedDesign]
        .map(design => design?.scenePhotoUri)
        .concat(importFileName)
        .flatMap(fileName => fileName ?? []);
    },
  };
}
