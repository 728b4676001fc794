import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/controls/Notice';
import { TextField } from '../../components/controls/TextField';
import { generatePlayerName } from '../../domain/playerName';
import { useServices } from '../../hooks/useRuntime';
import { commonStrings } from '../../localization/common';
import { rankingStrings } from '../../localization/ranking';
import type { NameForm } from './useNameForm';

interface NameFieldsProps {
  form: NameForm;
  submitLabel: string;
  /** The test id of the submit button. */
  testID: string;
}

/** The name input, the request's error and the submit button. */
export function NameFields({
  form,
  submitLabel,
  testID,
}: NameFieldsProps): ReactElement {
  const { random } = useServices();
  const hasFailed = form.status === 'failed';
  return (
    <>
      <TextField
        label={rankingStrings.nameLabel}
        hint={rankingStrings.nameHint}
        error={form.nameError}
        value={form.name}
        onChangeText={form.changeName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        testID="ranking-name-input"
        accessory={
          <IconButton
            icon="dice-5-outline"
            variant="secondary"
            label={rankingStrings.suggestName}
            onPress={() => form.changeName(generatePlayerName(random))}
            testID="ranking-suggest-button"
          />
        }
      />
      {hasFailed && (
        <Notice
          tone="error"
          icon="cloud-off-outline"
          message={rankingStrings.requestFailed}
          testID="ranking-request-notice"
        />
      )}
      <Button
        label={hasFailed ? commonStrings.retry : submitLabel}
        isBusy={form.status === 'submitting'}
        onPress={form.submitName}
        testID={testID}
      />
    </>
  );
}
