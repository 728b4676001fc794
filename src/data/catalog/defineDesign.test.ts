import { defineDesign } from './defineDesign';

const definition = {
  id: 'sample',
  name: 'Sample',
  switchBankId: 'red_linear',
  heightMm: 8,
  material: 'pbt',
  caseType: 'wood',
  sceneId: 'desk',
  palette: { r: '#FF0000', b: '#0000FF' },
  colorRows: ['rb', 'bb'],
  legendRows: [':heart A', 'esc _'],
};

describe('defineDesign', () => {
  it('expands colorRows in row-major order', () => {
    expect(defineDesign(definition).capColors).toEqual([
      '#FF0000',
      '#0000FF',
      '#0000FF',
      '#0000FF',
    ]);
  });

  it('parses each type of legend token', () => {
    expect(defineDesign(definition).legends).toEqual([
      { type: 'icon', value: 'heart' },
      { type: 'letter', value: 'A' },
      { type: 'word', value: 'esc' },
      { type: 'none', value: '' },
    ]);
  });

  it('converts LED names to indices', () => {
    const led = { mode: 'wave', color: 'amber', brightness: 40 };
    expect(defineDesign({ ...definition, led }).led).toEqual({
      on: true,
      mode: 2,
      color: 3,
      brightness: 40,
    });
  });

  it('turns the LED off when led is omitted', () => {
    expect(defineDesign(definition).led.on).toBe(false);
  });

  it.each([
    [{ colorRows: ['rb', 'bx'] }, '"x" is not in palette'],
    [{ colorRows: ['rb'] }, '2 is not in KEYBOARD_SIZES'],
    [{ legendRows: [':hart'] }, '":hart" is not in LEGEND_ICONS'],
  ])('rejects %j', (overrides, message) => {
    expect(() => defineDesign({ ...definition, ...overrides })).toThrow(
      message,
    );
  });
});
