import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { RowContent } from '../../components/controls/RowContent';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { SwitchPicker } from '../../components/switches/SwitchPicker';
import { getSoundBank } from '../../data/soundBanks';
import { SESSION_LENGTHS_MINUTES } from '../../domain/settings';
import { useRuntime } from '../../hooks/useRuntime';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useSoundBank } from '../../hooks/useSoundBank';
import { sessionStrings } from '../../localization/session';
import { soundStrings } from '../../localization/sound';
import { createThemedStyles } from '../../styles/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/tokens';
import { SessionIntroduction } from './SessionIntroduction';
import { SessionStats } from './SessionStats';
import type { SessionChoice } from './typingSession';

interface SessionSetupProps {
  onStart: (choice: SessionChoice) => void;
}

export function SessionSetup({ onStart }: SessionSetupProps): ReactElement {
  const { settings, library } = useRuntime();
  const styles = useStyles();
  const { paddingBottom, ...gutters } = useScreenPadding();
  const [minutes, setMinutes] = useState(settings.get().sessionMinutes);
  const [bankId, setBankId] = useState(
    () =>
      settings.get().sessionBankId ?? library.getCurrentDesign().switchBankId,
  );
  useSoundBank(bankId);

  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, gutters]}>
        <View style={styles.column}>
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
          <Card>
            <RowContent
              title={soundStrings.switchPickerLabel}
              description={sessionStrings.switchHint}
            />
            <SwitchPicker
              selectedBankId={bankId}
              onSelect={setBankId}
              testID="session-switch-option"
            />
          </Card>
        </View>
      </ScrollView>
      <View style={[styles.footer, gutters, { paddingBottom }]}>
        <View style={styles.column}>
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
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { alignItems: 'center', paddingBottom: spacing.lg },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.md },
  footer: {
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  startButton: { minWidth: 140 },
}));
