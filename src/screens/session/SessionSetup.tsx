import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { RowContent } from '../../components/controls/RowContent';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { SwitchPicker } from '../../components/switches/SwitchPicker';
import { getSoundBank } from '../../data/soundBanks';
import { SESSION_LENGTHS_MINUTES } from '../../domain/settings';
import { useRuntime } from '../../hooks/useRuntime';
import { useSoundBank } from '../../hooks/useSoundBank';
import { sessionStrings } from '../../localization/session';
import { soundStrings } from '../../localization/sound';
import { SessionIntroduction } from './SessionIntroduction';
import { SessionStats } from './SessionStats';
import { SetupLayout } from './SetupLayout';
import type { SessionChoice } from './typingSession';

interface SessionSetupProps {
  onStart: (choice: SessionChoice) => void;
}

export function SessionSetup({ onStart }: SessionSetupProps): ReactElement {
  const { settings, library } = useRuntime();
  const [minutes, setMinutes] = useState(settings.get().sessionMinutes);
  const [bankId, setBankId] = useState(
    () =>
      settings.get().sessionBankId ?? library.getCurrentDesign().switchBankId,
  );
  useSoundBank(bankId);

  const overview = (
    <>
      <SessionIntroduction />
      <SessionStats />
      <SegmentedRow
        isOnPage
        label={sessionStrings.length}
        values={SESSION_LENGTHS_MINUTES}
        selectedValue={minutes}
        formatValue={sessionStrings.formatMinutes}
        onChange={setMinutes}
        testID="session-length-option"
      />
    </>
  );

  const picker = (
    <>
      <RowContent
        title={soundStrings.switchPickerLabel}
        description={sessionStrings.switchHint}
      />
      <SwitchPicker
        selectedBankId={bankId}
        onSelect={setBankId}
        testID="session-switch-option"
      />
    </>
  );

  const footer = (
    <RowContent
      title={getSoundBank(bankId).switchName}
      description={sessionStrings.formatMinutes(minutes)}
    >
      <Button
        icon="play"
        label={sessionStrings.start}
        onPress={() => onStart({ bankId, minutes })}
        style={styles.startButton}
        testID="session-start-button"
      />
    </RowContent>
  );

  return <SetupLayout overview={overview} picker={picker} footer={footer} />;
}

const styles = StyleSheet.create({
  startButton: { minWidth: 140 },
});
