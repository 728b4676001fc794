import { formatQuantity } from './format';

export const galleryStrings = {
  newDesign: 'New design',
  sizeFilter: 'Size',
  anySize: 'Any size',
  materialFilter: 'Material',
  anyMaterial: 'Any material',
  noMatchTitle: 'No design like that yet',
  noMatchMessage:
    'Try another size or material, or build this one yourself in the Studio.',
  clearFilters: 'Clear filters',
  userDesignBadge: 'Yours',
  previewSound: 'Preview sound',
  formatResultCount: (designCount: number): string =>
    `${formatQuantity(designCount, 'design')} · hold one to hear it`,
};
