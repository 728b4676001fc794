import { isWorkletFunction } from 'react-native-worklets';
import { BURSTS } from '../../../domain/design';
import { fitKeyboard } from '../../../domain/keyboardLayout';
import { createEmission } from '../emission';
import { BURST_DEFINITIONS } from './burstDefinitions';
import { computeFlight } from './particle';

const MAX_PARTICLE_COUNT = 128;
const BOX = { width: 360, height: 600 };

function listPoses(burst, progress, burstSeed = 1) {
  const { getPose, particleCount, durationMs } = BURST_DEFINITIONS[burst];
  const emission = createEmission(fitKeyboard(16, BOX), BOX, 5, burstSeed);
  return Array.from({ length: particleCount }, (_, particleIndex) =>
    getPose({
      emission,
      particleIndex,
      seed: burstSeed * particleCount + particleIndex,
      progress,
      seconds: (progress * durationMs) / 1000,
    }),
  );
}

describe.each(BURSTS)('%s', burst => {
  const { getPose, slotCount, particleCount } = BURST_DEFINITIONS[burst];

  test('getPose is a worklet', () => {
    expect(isWorkletFunction(getPose)).toBe(true);
  });

  test('the pool stays within the particle limit', () => {
    expect(slotCount * particleCount).toBeLessThanOrEqual(MAX_PARTICLE_COUNT);
  });

  test('every particle of an idle slot is invisible', () => {
    const opacities = listPoses(burst, 1).map(pose => pose.opacity);

    expect(Math.max(...opacities)).toBe(0);
  });

  test('every pose is finite', () => {
    const values = [0, 0.01, 0.1, 0.5, 0.9, 1]
      .flatMap(progress => listPoses(burst, progress))
      .flatMap(Object.values);

    expect(values.filter(value => !Number.isFinite(value))).toEqual([]);
  });

  test('consecutive bursts from one key differ', () => {
    expect(listPoses(burst, 0.3, 1)).not.toEqual(listPoses(burst, 0.3, 2));
  });
});

test('a flight approaches the terminal velocity gravity / drag, straight down', () => {
  const flight = computeFlight(
    { angle: 0, speed: 500, gravity: 800, drag: 4 },
    10,
  );

  expect(flight.speed).toBeCloseTo(200);
  expect(flight.heading).toBeCloseTo(Math.PI / 2);
});

test.each([
  { width: 360, height: 600 },
  { width: 340, height: 180 },
])('every target lies inside a $width x $height container', box => {
  const layout = fitKeyboard(25, box);
  for (let seed = 1; seed <= 100; seed++) {
    const { origin, radius, target } = createEmission(
      layout,
      box,
      seed % 25,
      seed,
    );
    const scale = layout.keySize / 2 / radius;

    expect(
      Math.abs(origin.x + target.x * scale - layout.width / 2),
    ).toBeLessThan(box.width / 2);
    expect(
      Math.abs(origin.y + target.y * scale - layout.height / 2),
    ).toBeLessThan(box.height / 2);
  }
});
