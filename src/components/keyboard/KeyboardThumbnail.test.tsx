import { render, screen } from '@testing-library/react-native';
import { CATALOG } from '../../data/catalog';
import { CASE_TYPES, MATERIALS } from '../../domain/design';
import { KeyboardThumbnail } from './KeyboardThumbnail';

const DESIGN = CATALOG.find(({ size }) => size === 25);

function createThumbnail(overrides = {}) {
  return (
    <KeyboardThumbnail
      design={{ ...DESIGN, ...overrides }}
      width={150}
      height={150}
    />
  );
}

function listNodes() {
  return screen.container.queryAll(() => true);
}

function listPaths() {
  return listNodes()
    .flatMap(node => node.props.d ?? [])
    .join();
}

test.each([
  ['material', MATERIALS],
  ['caseType', CASE_TYPES],
  ['heightMm', [1, 6, 12]],
])('every %s has its own valid artwork', async (field, values) => {
  const drawings = [];
  for (const value of values) {
    await render(createThumbnail({ [field]: value }));
    drawings.push(listPaths());
  }

  expect(new Set(drawings).size).toBe(values.length);
  expect(drawings.join()).not.toMatch(/NaN|undefined/);
});

test('25 lit keys need fewer than 130 native nodes', async () => {
  await render(createThumbnail({ led: { ...DESIGN.led, on: true } }));

  expect(listNodes().length).toBeLessThan(130);
});

test('two thumbnails share no SVG id', async () => {
  await render(
    <>
      {createThumbnail()}
      {createThumbnail()}
    </>,
  );

  const ids = listNodes().flatMap(node => node.props.name ?? []);
  expect(ids.length).toBeGreaterThan(0);
  expect(new Set(ids).size).toBe(ids.length);
});
