import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SOUND_BANKS, type SoundBank } from '../../data/soundBanks';
import { type BankId, KEYBOARD_TYPES } from '../../domain/soundBank';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useRuntime } from '../../hooks/useRuntime';
import { keyboardTypeNames, soundStrings } from '../../localization/sound';
import { createThemedStyles, useColors } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../controls/AppText';
import { Touchable } from '../controls/Touchable';
import { SwitchWaveform } from './SwitchWaveform';

interface SwitchPickerProps {
  selectedBankId: BankId;
  onSelect: (bankId: BankId) => void;
  /** Each option gets `<testID>-<bankId>`. */
  testID: string;
}

/** Fits the longest word of a switch name at the default font scale. */
const MIN_OPTION_WIDTH = 128;
const MAX_COLUMN_COUNT = 4;

/** Every switch, grouped by keyboard type; each plays when pressed. Put it on a card inside a scroll view. */
export function SwitchPicker({
  selectedBankId,
  onSelect,
  testID,
}: SwitchPickerProps): ReactElement {
  const { audioEngine } = useRuntime();
  const styles = useStyles();
  const colors = useColors();
  const { width, columnCount, handleLayout } = useColumnCount(
    MIN_OPTION_WIDTH,
    MAX_COLUMN_COUNT,
  );

  function renderOption(bank: SoundBank): ReactElement {
    const isSelected = bank.id === selectedBankId;
    return (
      <View
        key={bank.id}
        style={[styles.cell, { width: `${100 / columnCount}%` }]}
      >
        <Touchable
          role="radio"
          aria-checked={isSelected}
          label={bank.switchName}
          onPress={() => {
            audioEngine.previewBank(bank.id);
            onSelect(bank.id);
          }}
          testID={`${testID}-${bank.id}`}
          style={[styles.option, isSelected && styles.selectedOption]}
        >
          <SwitchWaveform
            waveform={bank.pressWaveform}
            color={isSelected ? colors.onPrimary : colors.primary}
          />
          <AppText
            variant="smallLabel"
            color={isSelected ? 'onPrimary' : 'text'}
            style={styles.name}
          >
            {bank.switchName}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={soundStrings.switchPickerLabel}
      onLayout={handleLayout}
      style={[styles.picker, width === 0 && styles.unmeasured]}
    >
      {KEYBOARD_TYPES.map(keyboardType => (
        <View key={keyboardType} style={styles.group}>
          <AppText variant="smallLabel" color="secondaryText">
            {keyboardTypeNames[keyboardType]}
          </AppText>
          <View style={styles.grid}>
            {SOUND_BANKS.filter(bank => bank.keyboardType === keyboardType).map(
              renderOption,
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: { gap: spacing.lg },
  unmeasured: { opacity: 0 },
  group: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  selectedOption: { backgroundColor: colors.primary },
  name: { flex: 1 },
}));
