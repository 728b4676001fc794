import { CATALOG } from '../data/catalog';
import { createRefreshDesign } from './refresh';

test('the key taken from a larger keyboard shows an icon', () => {
  const legendTypes = CATALOG.filter(design => design.size > 1).flatMap(
    design => createRefreshDesign(design).legends.map(legend => legend.type),
  );

  expect(new Set(legendTypes)).toEqual(new Set(['icon']));
});

test('a one-key design keeps its legend', () => {
  const designs = CATALOG.filter(design => design.size === 1);

  expect(designs.map(createRefreshDesign)).toEqual(designs);
});
