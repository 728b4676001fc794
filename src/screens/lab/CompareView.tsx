import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/controls/AppText';
import { SegmentedRow } from '../../components/controls/SegmentedRow';
import { SwitchPicker } from '../../components/switches/SwitchPicker';
import { compareStrings } from '../../localization/lab';
import { COMPARE_SLOT_COUNTS, type LabStore } from '../../stores/labStore';
import { spacing } from '../../styles/tokens';
import { LabLayout } from './LabLayout';
import { SlotButton } from './SlotButton';
import { SwitchTester } from './SwitchTester';
import { useIsCompact } from './useIsCompact';

interface CompareViewProps {
  lab: LabStore;
}

export function CompareView({ lab }: CompareViewProps): ReactElement {
  const { slotBankIds, slotCount, selectedSlotIndex } = useStore(lab.store);
  const isCompact = useIsCompact();
  const visibleBankIds = slotBankIds.slice(0, slotCount);
  const selectedBankId = slotBankIds[selectedSlotIndex];

  const stage = (
    <>
      <View style={[styles.row, styles.testers]}>
        {visibleBankIds.map((bankId, slotIndex) => (
          <SwitchTester
            key={slotIndex}
            bankId={bankId}
            testArea={`lab-slot-${slotIndex}`}
          />
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={compareStrings.slotsLabel}
        style={styles.row}
      >
        {visibleBankIds.map((bankId, slotIndex) => (
          <SlotButton
            key={slotIndex}
            slotIndex={slotIndex}
            bankId={bankId}
            isSelected={slotIndex === selectedSlotIndex}
            onPress={() => lab.selectSlot(slotIndex)}
          />
        ))}
      </View>
    </>
  );

  return (
    <LabLayout
      sceneId="blueprint"
      stageFlex={isCompact ? 1.6 : 1.15}
      stage={stage}
    >
      <SegmentedRow
        label={compareStrings.slotCountLabel}
        values={COMPARE_SLOT_COUNTS}
        selectedValue={slotCount}
        formatValue={compareStrings.formatSlotCount}
        onChange={lab.setSlotCount}
        testID="lab-slot-count-option"
      />
      {!isCompact && (
        <AppText variant="heading" role="heading">
          {compareStrings.formatPickerTitle(selectedSlotIndex + 1)}
        </AppText>
      )}
      {selectedBankId && (
        <SwitchPicker
          selectedBankId={selectedBankId}
          onSelect={lab.setSlotBank}
          testID="lab-switch-option"
        />
      )}
    </LabLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  testers: { flexGrow: 1 },
});
