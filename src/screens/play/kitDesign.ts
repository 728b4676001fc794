import { defineDesign } from '../../data/catalog/defineDesign';
import { DRUM_BANK_IDS, DRUM_SOUNDS, DRUM_VOICES } from '../../domain/drumKit';

/** The cap colours of the middle column, by keyboard row. */
export const KIT_ROW_COLORS = ['#818CF8', '#E879F9', '#FB7185'] as const;

/** Play's keyboard, with one drum voice per key. */
export const KIT_DESIGN = {
  ...defineDesign({
    id: 'drum_kit',
    name: 'Drum Kit',
    switchBankId: DRUM_SOUNDS.kick.bankId,
    heightMm: 10,
    material: 'crystal',
    caseType: 'clear',
    sceneId: 'nebula',
    palette: {
      c: '#22D3EE',
      i: KIT_ROW_COLORS[0],
      m: KIT_ROW_COLORS[1],
      r: KIT_ROW_COLORS[2],
      y: '#FBBF24',
    },
    colorRows: ['cim', 'imr', 'mry'],
    legendRows: [DRUM_VOICES.join(' ')],
    led: { mode: 'steady', color: 'rainbow', brightness: 60 },
    effects: ['capGlow'],
    burst: 'fireworks',
  }),
  keyBankIds: DRUM_BANK_IDS,
};
