import type { ReactElement } from 'react';
import { Chip } from '../../../components/controls/Chip';
import { KEYBOARD_SIZES } from '../../../domain/design';
import type { DesignContent } from '../../../domain/designEdits';
import { useRuntime } from '../../../hooks/useRuntime';
import { designStrings } from '../../../localization/design';
import { casePanelStrings } from '../../../localization/studio';
import { MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { OptionGrid } from './OptionGrid';
import { PanelSection } from './PanelSection';

interface SizePickerProps {
  design: DesignContent;
  /** Each option gets `<testID>-<size>`. */
  testID: string;
}

export function SizePicker({ design, testID }: SizePickerProps): ReactElement {
  const { studio } = useRuntime();
  return (
    <PanelSection title={casePanelStrings.size}>
      <OptionGrid
        label={casePanelStrings.size}
        minCellWidth={MIN_TOUCH_SIZE + spacing.sm}
      >
        {KEYBOARD_SIZES.map(size => (
          <Chip
            key={size}
            isOnCard
            text={String(size)}
            label={designStrings.formatKeyCount(size)}
            isSelected={size === design.size}
            onPress={() => studio.resizeDesign(size)}
            testID={`${testID}-${size}`}
          />
        ))}
      </OptionGrid>
    </PanelSection>
  );
}
