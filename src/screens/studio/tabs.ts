import type { ComponentType } from 'react';
import type { studioStrings } from '../../localization/studio';
import type { Accent } from '../../styles/colors';
import type { IconName } from '../../styles/sections';
import { CasePanel } from './panels/CasePanel';
import { ColorPanel } from './panels/ColorPanel';
import { EffectsPanel } from './panels/EffectsPanel';
import { HeightPanel } from './panels/HeightPanel';
import { LedPanel } from './panels/LedPanel';
import { LegendsPanel } from './panels/LegendsPanel';
import { MaterialPanel } from './panels/MaterialPanel';
import type { PanelProps } from './panels/panelProps';
import { ScenePanel } from './panels/ScenePanel';
import { SwitchPanel } from './panels/SwitchPanel';
import { VibrationPanel } from './panels/VibrationPanel';

export interface StudioTab {
  id: keyof typeof studioStrings.tabs;
  icon: IconName;
  accent: Accent;
  Panel: ComponentType<PanelProps>;
  /** The panel is a list that scrolls by itself. */
  isList?: boolean;
}

export const STUDIO_TABS: readonly [StudioTab, ...StudioTab[]] = [
  { id: 'switch', icon: 'volume-high', accent: 'blue', Panel: SwitchPanel },
  {
    id: 'height',
    icon: 'arrow-expand-vertical',
    accent: 'green',
    Panel: HeightPanel,
  },
  {
    id: 'material',
    icon: 'diamond-stone',
    accent: 'indigo',
    Panel: MaterialPanel,
  },
  { id: 'case', icon: 'cube-outline', accent: 'amber', Panel: CasePanel },
  { id: 'color', icon: 'palette', accent: 'pink', Panel: ColorPanel },
  { id: 'legends', icon: 'format-text', accent: 'violet', Panel: LegendsPanel },
  {
    id: 'scene',
    icon: 'image-outline',
    accent: 'cyan',
    Panel: ScenePanel,
    isList: true,
  },
  { id: 'led', icon: 'lightbulb-on-outline', accent: 'amber', Panel: LedPanel },
  { id: 'effects', icon: 'creation', accent: 'violet', Panel: EffectsPanel },
  { id: 'vibration', icon: 'vibrate', accent: 'red', Panel: VibrationPanel },
];
