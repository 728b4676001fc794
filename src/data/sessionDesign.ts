import { defineDesign } from './catalog/defineDesign';

/** The character of each key of `SESSION_DESIGN`, by key index. */
export const SESSION_KEY_CHARACTERS = 'abcdefghijklmnoprstuvwy. ';

/** The keyboard that types by itself. Its colours are dim enough for a dark room. */
export const SESSION_DESIGN = defineDesign({
  id: 'session',
  name: 'Session',
  switchBankId: 'brown_tactile',
  heightMm: 9,
  material: 'pbt',
  caseType: 'wood',
  sceneId: 'aurora',
  palette: { n: '#34406B', v: '#4B5A96', m: '#D9B36C' },
  colorRows: ['vnnnv', 'nnnvn', 'nnnnv', 'nnnnv', 'nnnnm'],
  legendRows: [
    'A B C D E',
    'F G H I J',
    'K L M N O',
    'P R S T U',
    'V W Y . :keyboard-space',
  ],
  led: { mode: 'steady', color: 'amber', brightness: 35 },
});
