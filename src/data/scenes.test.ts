import { getScene, SCENES } from './scenes';

describe('getScene', () => {
  it('returns the scene with the given id', () => {
    expect(SCENES.map(scene => getScene(scene.id))).toEqual(SCENES);
  });

  it.each([null, 'removed_scene'])('returns the default scene for %p', id => {
    expect(getScene(id).id).toBe('daydream');
  });
});
