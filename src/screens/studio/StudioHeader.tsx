import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ScreenHeader } from '../../components/controls/ScreenHeader';
import { hasUnsavedChanges, type StudioDraft } from '../../domain/studioDraft';
import { useRuntime } from '../../hooks/useRuntime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { sectionTitles } from '../../localization/common';
import { studioStrings } from '../../localization/studio';
import { useIsUserDesign } from './useIsUserDesign';

interface StudioHeaderProps {
  draft: StudioDraft;
  onSave: () => void;
}

/** Below this window width at the default font scale, a text button would truncate the title. */
const MIN_WIDTH_FOR_SAVE_LABEL = 350;

/** Save is prominent with unsaved changes, plain for a design that is not yet the user's, else "Saved". */
export function StudioHeader({
  draft,
  onSave,
}: StudioHeaderProps): ReactElement {
  const { studio } = useRuntime();
  const { width, fontScale } = useWindowLayout();
  const hasChanges = hasUnsavedChanges(draft);
  const isSaved = useIsUserDesign(draft.baseDesign.id) && !hasChanges;
  const saveProps = {
    label: isSaved ? studioStrings.saved : studioStrings.save,
    variant: hasChanges ? 'primary' : 'card',
    isDisabled: isSaved,
    onPress: onSave,
    testID: 'studio-save-button',
  } as const;

  return (
    <ScreenHeader title={sectionTitles.studio}>
      <IconButton
        icon="undo"
        label={studioStrings.undo}
        isDisabled={draft.history.past.length === 0}
        onPress={studio.undoEdit}
        testID="studio-undo-button"
      />
      <IconButton
        icon="redo"
        label={studioStrings.redo}
        isDisabled={draft.history.future.length === 0}
        onPress={studio.redoEdit}
        testID="studio-redo-button"
      />
      {width / fontScale < MIN_WIDTH_FOR_SAVE_LABEL ? (
        <IconButton {...saveProps} icon={isSaved ? 'check' : 'content-save'} />
      ) : (
        <Button {...saveProps} style={styles.save} />
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  // Fits both labels, so that undo and redo do not move.
  save: { minWidth: 78 },
});
