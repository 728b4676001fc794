import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { computeSum } from './signal/statistics';
import {
  BUILD_TIMEOUT_MS,
  createTemporaryDirectory,
  runScript,
} from './testing/fixtures';

// The default build is the recorded one in a checkout that has the recordings.
describe.each([
  { buildName: 'default', args: [] },
  { buildName: 'synthesised', args: ['--synthesize'] },
])('the files of the $buildName build', ({ args }) => {
  const outputDirectory = createTemporaryDirectory();
  let figures;

  beforeAll(async () => {
    const build = await runScript('buildSounds.ts', {
      args: [...args, '--output', outputDirectory],
    });
    expect(build).toMatchObject({ exitCode: 0 });
    const report = await runScript('reportQuality.ts', {
      args: [outputDirectory],
    });
    expect(report).toMatchObject({ exitCode: 0 });
    figures = JSON.parse(report.stdout);
  }, BUILD_TIMEOUT_MS);

  it('hold more than 300 samples', () => {
    expect(figures.sampleCount).toBeGreaterThan(300);
  });

  it('total at most 5 MB', () => {
    const sizes = readdirSync(outputDirectory).map(
      name => statSync(path.join(outputDirectory, name)).size,
    );
    expect(computeSum(sizes)).toBeLessThanOrEqual(5_000_000);
  });

  it('have names that are valid Android resource names', () => {
    const irregularNames = readdirSync(outputDirectory).filter(
      name => !/^[a-z][a-z0-9_]*_(press|release)_\d+\.wav$/.test(name),
    );
    expect(irregularNames.sort()).toEqual(['build.stamp', 'index.ts']);
  });

  it('have an onset of at most 2 ms at p95 and 3 ms at worst', () => {
    expect(figures.onsetP95Ms).toBeLessThanOrEqual(2);
    expect(figures.onsetMaxMs).toBeLessThanOrEqual(3);
  });

  it('keep the banks within 3 dB of each other', () => {
    expect(figures.bankLevelSpreadDb).toBeLessThanOrEqual(3);
  });

  it('keep every press at -24 dBFS or above', () => {
    expect(figures.minPressLevelDb).toBeGreaterThanOrEqual(-24);
  });

  it('peak at -1 dBFS or below', () => {
    expect(figures.maxPeakDb).toBeLessThanOrEqual(-1);
  });

  it('keep every release quieter than every press of its bank', () => {
    expect(figures.minReleaseMarginDb).toBeGreaterThan(1);
  });

  it('start and end below -60 dBFS', () => {
    expect(figures.maxEdgeAmplitude).toBeLessThan(0.001);
  });

  it('repeat no waveform within a bank', () => {
    expect(figures.maxCorrelation).toBeLessThan(0.98);
  });

  it("follow each bank's measured spectrum within 4 dB", () => {
    expect(figures.maxOctaveErrorDb).toBeLessThanOrEqual(4);
  });

  it("follow each bank's measured decay within 5 dB", () => {
    expect(figures.maxDecayErrorDb).toBeLessThanOrEqual(5);
  });
});
