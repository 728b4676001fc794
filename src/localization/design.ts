import type { CaseType, Design, Material } from '../domain/design';
import { formatQuantity } from './format';

export const materialNames: Record<Material, string> = {
  pbt: 'PBT',
  abs: 'ABS',
  ceramic: 'Ceramic',
  metal: 'Metal',
  glass: 'Glass',
  crystal: 'Crystal',
  jelly: 'Jelly',
  clear: 'Clear',
};

export const caseNames: Record<CaseType, string> = {
  plastic: 'Plastic',
  aluminum: 'Aluminum',
  wood: 'Wood',
  acrylic: 'Acrylic',
  clear: 'Clear',
};

export const designStrings = {
  notFound: 'That design isn’t here any more.',
  formatKeyCount: (keyCount: number): string => formatQuantity(keyCount, 'key'),
  formatSummary: (design: Design): string =>
    `${materialNames[design.material]} · ${formatQuantity(design.size, 'key')}`,
  formatRemainingTaps: (taps: number): string =>
    formatQuantity(taps, 'more tap'),
  formatLocked: (name: string, taps: number): string =>
    `${name} unlocks after ${formatQuantity(taps, 'more tap')}.`,
  formatAddFavorite: (name: string): string => `Add ${name} to Favourites`,
  formatRemoveFavorite: (name: string): string =>
    `Remove ${name} from Favourites`,
};
