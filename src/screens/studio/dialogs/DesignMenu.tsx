import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Divider } from '../../../components/controls/Divider';
import { TextField } from '../../../components/controls/TextField';
import { designNameSchema } from '../../../domain/design';
import { useRuntime } from '../../../hooks/useRuntime';
import { commonStrings } from '../../../localization/common';
import { studioDialogStrings as strings } from '../../../localization/studio';
import { spacing } from '../../../styles/tokens';
import { SizePicker } from '../parts/SizePicker';
import { useIsUserDesign } from '../useIsUserDesign';
import type { StudioDialogProps } from './dialogProps';

function getNameError(text: string): string | null {
  if (designNameSchema.safeParse(text).success) {
    return null;
  }
  return text.trim() === '' ? strings.nameEmpty : strings.nameTooLong;
}

/** Name, size, new, duplicate and delete. */
export function DesignMenu({
  draft,
  actions,
}: StudioDialogProps): ReactElement {
  const { studio } = useRuntime();
  const design = draft.history.present;
  const canDelete = useIsUserDesign(draft.baseDesign.id);
  const [initialName] = useState(design.name);
  const [text, setText] = useState(initialName);
  const error = getNameError(text);

  function changeName(newText: string): void {
    setText(newText);
    // Invalid text restores the initial name, so that a partial name is never kept.
    const name = designNameSchema.safeParse(newText).data ?? initialName;
    studio.editDesign({ name }, 'name');
  }

  function closeMenu(): void {
    if (error === null) {
      studio.closeEditGroup();
      actions.setDialog(null);
    }
  }

  return (
    <>
      <TextField
        label={strings.name}
        value={text}
        error={error}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={changeName}
        onSubmitEditing={closeMenu}
        testID="studio-name-input"
      />
      <SizePicker design={design} testID="studio-menu-size-option" />
      <Button
        label={commonStrings.done}
        isDisabled={error !== null}
        onPress={closeMenu}
        testID="studio-done-button"
      />
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="plus"
          label={strings.newDesign}
          onPress={actions.requestNewDesign}
          testID="studio-new-button"
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="content-copy"
          label={strings.duplicate}
          isDisabled={error !== null}
          onPress={() => actions.duplicateDesign(draft)}
          testID="studio-duplicate-button"
          style={styles.action}
        />
        {canDelete && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={strings.delete}
            onPress={() => actions.setDialog({ kind: 'delete' })}
            testID="studio-delete-button"
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
