import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { IconTile } from '../../../components/controls/IconTile';
import { SliderRow } from '../../../components/controls/SliderRow';
import { ToggleRow } from '../../../components/controls/ToggleRow';
import { LED_PALETTES } from '../../../components/keyboard/ledColor';
import {
  type Led,
  LED_COLORS,
  LED_MODES,
  type LedColor,
  type LedMode,
} from '../../../domain/design';
import { transmitsLight } from '../../../domain/keyFeel';
import { useRuntime } from '../../../hooks/useRuntime';
import { formatPercent } from '../../../localization/format';
import { ledPanelStrings as strings } from '../../../localization/studio';
import type { IconName } from '../../../styles/sections';
import { radii } from '../../../styles/tokens';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { PanelSection } from '../parts/PanelSection';
import type { PanelProps } from './panelProps';

const MODE_ICONS: Record<LedMode, IconName> = {
  steady: 'lightbulb-on',
  breathe: 'sine-wave',
  wave: 'waves',
  ripple: 'access-point',
  sparkle: 'shimmer',
};

const SWATCH_SIZE = 32;
const MIN_CELL_WIDTH = 68;

function createLightStyle(color: LedColor): ViewStyle {
  const palette = LED_PALETTES[color];
  const stops = [palette[0], ...palette].join(', ');
  return {
    backgroundImage: `linear-gradient(135deg, ${stops})`,
    boxShadow: `0 0 8px ${palette[0]}`,
  };
}

export function LedPanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  const { led, material } = design;

  /** Any other change also turns the light on, so that it shows at once. */
  function editLed(edit: Partial<Led>, groupKey?: string): void {
    studio.editDesign({ led: { ...led, on: true, ...edit } }, groupKey);
  }

  return (
    <>
      <ToggleRow
        title={strings.title}
        description={
          transmitsLight(material) ? strings.throughCaps : strings.aroundCaps
        }
        isOn={led.on}
        onChange={on => editLed({ on })}
        testID="studio-led-toggle"
      />
      <PanelSection title={strings.mode} isStretched>
        <OptionGrid
          label={strings.mode}
          minCellWidth={MIN_CELL_WIDTH}
          isStretched
        >
          {LED_MODES.map((mode, index) => (
            <OptionTile
              key={mode}
              label={strings.modes[mode]}
              isSelected={led.on && index === led.mode}
              onPress={() => editLed({ mode: index })}
              testID={`studio-led-mode-option-${mode}`}
            >
              <IconTile
                icon={MODE_ICONS[mode]}
                accent="amber"
                size={SWATCH_SIZE}
              />
            </OptionTile>
          ))}
        </OptionGrid>
      </PanelSection>
      <PanelSection title={strings.color} isStretched>
        <OptionGrid
          label={strings.color}
          minCellWidth={MIN_CELL_WIDTH}
          isStretched
        >
          {LED_COLORS.map((color, index) => (
            <OptionTile
              key={color}
              label={strings.colors[color]}
              isSelected={led.on && index === led.color}
              onPress={() => editLed({ color: index })}
              testID={`studio-led-color-option-${color}`}
            >
              <View style={[styles.light, createLightStyle(color)]} />
            </OptionTile>
          ))}
        </OptionGrid>
      </PanelSection>
      <SliderRow
        title={strings.brightness}
        value={led.brightness}
        min={0}
        max={100}
        step={5}
        formatValue={formatPercent}
        onChange={brightness => editLed({ brightness }, 'brightness')}
        onChangeEnd={studio.closeEditGroup}
        testID="studio-brightness-slider"
      />
    </>
  );
}

const styles = StyleSheet.create({
  light: { width: 26, height: 26, margin: 3, borderRadius: radii.round },
});
