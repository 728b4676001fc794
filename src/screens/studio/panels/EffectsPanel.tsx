import type { ReactElement } from 'react';
import { IconTile } from '../../../components/controls/IconTile';
import { Notice } from '../../../components/controls/Notice';
import {
  type Burst,
  BURSTS,
  type Effect,
  EFFECTS,
} from '../../../domain/design';
import { toggleEffect } from '../../../domain/designEdits';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useRuntime } from '../../../hooks/useRuntime';
import { effectsPanelStrings as strings } from '../../../localization/studio';
import type { Accent } from '../../../styles/colors';
import type { IconName } from '../../../styles/sections';
import { OptionGrid } from '../parts/OptionGrid';
import { OptionTile } from '../parts/OptionTile';
import { PanelSection } from '../parts/PanelSection';
import type { PanelProps } from './panelProps';

const ICONS: Record<
  Effect | Burst | 'none',
  { icon: IconName; accent: Accent }
> = {
  capGlow: { icon: 'flare', accent: 'amber' },
  ring: { icon: 'circle-double', accent: 'cyan' },
  floatingLegend: { icon: 'format-superscript', accent: 'violet' },
  caseBounce: { icon: 'arrow-up-down-bold', accent: 'green' },
  underglow: { icon: 'led-strip-variant', accent: 'pink' },
  screenPulse: { icon: 'pulse', accent: 'indigo' },
  none: { icon: 'cancel', accent: 'slate' },
  fireworks: { icon: 'firework', accent: 'red' },
  sparks: { icon: 'lightning-bolt', accent: 'amber' },
  petals: { icon: 'flower', accent: 'pink' },
  confetti: { icon: 'party-popper', accent: 'violet' },
  bubbles: { icon: 'chart-bubble', accent: 'cyan' },
  stars: { icon: 'star-four-points', accent: 'indigo' },
};

export function EffectsPanel({ design }: PanelProps): ReactElement {
  const { studio } = useRuntime();
  const isMotionReduced = useReducedMotion();
  return (
    <>
      {isMotionReduced && (
        <Notice message={strings.reducedMotion} testID="studio-motion-notice" />
      )}
      <PanelSection title={strings.layers} isStretched>
        <OptionGrid
          role="group"
          label={strings.layers}
          minCellWidth={90}
          maxColumnCount={3}
          isStretched
        >
          {EFFECTS.map(effect => (
            <OptionTile
              key={effect}
              role="checkbox"
              label={strings.effects[effect]}
              isSelected={design.effects.includes(effect)}
              onPress={() => studio.editDesign(toggleEffect(design, effect))}
              testID={`studio-effect-option-${effect}`}
            >
              <IconTile {...ICONS[effect]} size={32} />
            </OptionTile>
          ))}
        </OptionGrid>
      </PanelSection>
      <PanelSection title={strings.burst} isStretched>
        <OptionGrid
          label={strings.burst}
          minCellWidth={80}
          maxColumnCount={4}
          isStretched
        >
          {[null, ...BURSTS].map(burst => {
            const name = burst ?? 'none';
            return (
              <OptionTile
                key={name}
                label={strings.bursts[name]}
                isSelected={burst === design.burst}
                onPress={() => studio.editDesign({ burst })}
                testID={`studio-burst-option-${name}`}
              >
                <IconTile {...ICONS[name]} size={32} />
              </OptionTile>
            );
          })}
        </OptionGrid>
      </PanelSection>
    </>
  );
}
