import type { ReactElement } from 'react';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import type { Legend } from '../../../domain/legend';
import { LEGEND_ICONS } from '../../../domain/legendIcons';
import { legendPanelStrings } from '../../../localization/studio';
import { createThemedStyles, useColors } from '../../../styles/theme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { OptionGrid } from './OptionGrid';

interface IconPickerProps {
  legend: Legend;
  onChange: (legend: Legend) => void;
}

export function IconPicker({
  legend,
  onChange,
}: IconPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <OptionGrid
      label={legendPanelStrings.types.icon}
      minCellWidth={MIN_TOUCH_SIZE + spacing.sm}
    >
      {LEGEND_ICONS.map(icon => {
        const isSelected = legend.type === 'icon' && legend.value === icon;
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={isSelected}
            label={legendPanelStrings.formatIconName(icon)}
            onPress={() => onChange({ type: 'icon', value: icon })}
            testID={`studio-icon-option-${icon}`}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={icon}
              color={isSelected ? colors.onPrimary : colors.text}
            />
          </Touchable>
        );
      })}
    </OptionGrid>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
