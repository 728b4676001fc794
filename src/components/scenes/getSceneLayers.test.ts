import { getSceneLayers } from './getSceneLayers';

describe('getSceneLayers', () => {
  it('reuses the layers for the same scene and aspect ratio', () => {
    expect(getSceneLayers('rain', 1.2)).toBe(getSceneLayers('rain', 1.2));
  });

  it('composes again for another aspect ratio', () => {
    expect(getSceneLayers('rain', 1.2)).not.toEqual(getSceneLayers('rain', 2));
  });
});
