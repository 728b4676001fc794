import type { StudioDraft } from '../../../domain/studioDraft';
import type { StudioActions } from '../useStudioActions';

export interface StudioDialogProps {
  draft: StudioDraft;
  actions: StudioActions;
}
