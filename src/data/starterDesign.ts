import type { Design } from '../domain/design';
import { defineDesign } from './catalog/defineDesign';

/** The template of a new design. It is not in the catalog. */
export const STARTER_DESIGN: Design = defineDesign({
  id: 'starter',
  name: 'My Keyboard',
  switchBankId: 'brown_tactile',
  heightMm: 8,
  material: 'pbt',
  caseType: 'plastic',
  sceneId: 'daydream',
  palette: { w: '#FAFBFD', b: '#8CC8FF' },
  colorRows: ['bww', 'www', 'wwb'],
  legendRows: [':star W E', 'A S D', 'Z X :heart'],
});
