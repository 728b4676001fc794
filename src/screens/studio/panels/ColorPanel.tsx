import type { ReactElement } from 'react';
import { SegmentedRow } from '../../../components/controls/SegmentedRow';
import { CAP_COLORS, PALETTES } from '../../../data/palettes';
import { recolorKeys } from '../../../domain/designEdits';
import {
  changeScope,
  getActiveKey,
  listSelectedKeys,
  SELECTION_SCOPES,
} from '../../../domain/keySelection';
import { getPaletteColor } from '../../../domain/palette';
import { useRuntime } from '../../../hooks/useRuntime';
import { colorPanelStrings as strings } from '../../../localization/studio';
import { ColorSwatch } from '../parts/ColorSwatch';
import { ColorWheel } from '../parts/ColorWheel';
import { HexField } from '../parts/HexField';
import { OptionTile } from '../parts/OptionTile';
import { PaletteSwatch } from '../parts/PaletteSwatch';
import { PanelHint } from '../parts/PanelHint';
import { PanelSection } from '../parts/PanelSection';
import { SwatchRow } from '../parts/SwatchRow';
import { getKeycapProps, type PanelProps } from './panelProps';

type ColorSource = (keyIndex: number) => string;

export function ColorPanel({
  design,
  selection,
  onSelectionChange,
}: PanelProps): ReactElement {
  const { studio } = useRuntime();
  const keyIndices = listSelectedKeys(selection, design.size);
  const { color } = getKeycapProps(
    design,
    getActiveKey(selection, design.size),
  );

  function applyColors(getColor: ColorSource, control?: string): void {
    studio.editDesign(
      recolorKeys(design, keyIndices, getColor),
      control && `${control}/${keyIndices.join()}`,
    );
  }

  function isApplied(getColor: ColorSource): boolean {
    return keyIndices.every(
      keyIndex => design.capColors[keyIndex] === getColor(keyIndex),
    );
  }

  return (
    <>
      <SegmentedRow
        label={strings.scopeLabel}
        values={SELECTION_SCOPES}
        selectedValue={selection.scope}
        formatValue={scope => strings.scopes[scope]}
        onChange={scope => onSelectionChange(changeScope(selection, scope))}
        testID="studio-scope-option"
      />
      {selection.scope === 'one' && <PanelHint text={strings.oneKeyHint} />}
      {selection.scope === 'several' && (
        <PanelHint text={strings.formatSeveralHint(keyIndices.length)} />
      )}
      {keyIndices.length > 0 && (
        <>
          <SwatchRow title={strings.colors} minCellWidth={52}>
            {CAP_COLORS.map(({ name, hex }) => (
              <ColorSwatch
                key={hex}
                label={name}
                color={hex}
                isSelected={isApplied(() => hex)}
                onPress={() => applyColors(() => hex)}
                testID={`studio-color-option-${name.toLowerCase()}`}
              />
            ))}
          </SwatchRow>
          {keyIndices.length > 1 && (
            <SwatchRow title={strings.palettes} minCellWidth={88}>
              {PALETTES.map(palette => {
                const getColor: ColorSource = keyIndex =>
                  getPaletteColor(palette, design.size, keyIndex);
                return (
                  <OptionTile
                    key={palette.id}
                    label={palette.name}
                    isSelected={isApplied(getColor)}
                    onPress={() => applyColors(getColor)}
                    testID={`studio-palette-option-${palette.id}`}
                  >
                    <PaletteSwatch palette={palette} />
                  </OptionTile>
                );
              })}
            </SwatchRow>
          )}
          <PanelSection title={strings.custom}>
            <ColorWheel
              color={color}
              onChange={hex => applyColors(() => hex, 'wheel')}
              onChangeEnd={studio.closeEditGroup}
            />
          </PanelSection>
          <HexField
            color={color}
            onChange={hex => applyColors(() => hex, 'hex')}
          />
        </>
      )}
    </>
  );
}
