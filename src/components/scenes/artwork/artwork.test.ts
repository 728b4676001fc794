import { colord } from 'colord';
import { SCENES } from '../../../data/scenes';
import { createFrame } from '../drawing/layers';
import { ARTWORK } from '.';

const ASPECT_RATIOS = [1 / 3, 390 / 844, 3 / 4, 1, 170 / 140, 844 / 390, 3];
const MAX_LAYER_COUNT = 24;

describe.each(SCENES)('the $id artwork', ({ id }) => {
  const drawings = ASPECT_RATIOS.map(ratio => ARTWORK[id](createFrame(ratio)));

  // The native path parser throws on data that a browser skips, such as NaN.
  it('has well-formed path data at every aspect ratio', () => {
    const malformed = drawings
      .flat()
      .filter(({ path }) => !/^(M[MLQCAZ\d. -]+)?$/.test(path));
    expect(malformed).toEqual([]);
  });

  it('has valid colours', () => {
    const colors = drawings
      .flat()
      .flatMap(({ paint }) => paint.colors ?? paint);
    expect(colors.filter(color => !colord(color).isValid())).toEqual([]);
  });

  it('stays within the layer budget', () => {
    const layerCounts = drawings.map(layers => layers.length);
    expect(Math.max(...layerCounts)).toBeLessThanOrEqual(MAX_LAYER_COUNT);
  });

  it('is deterministic', () => {
    expect(ARTWORK[id](createFrame(1))).toEqual(ARTWORK[id](createFrame(1)));
  });
});
