/** @jest-environment ./testing/audioEnvironment.js */
import { generatePresses } from './testing/audioFixture';
import { renderOnsets } from './testing/offlinePlayback';

it('renders every onset within 1 ms of its grid for 15 minutes', async () => {
  // Eighth notes at 97 BPM fall between frames, so rounding errors would accumulate.
  const intervalSeconds = 60 / 97 / 2;
  const onsets = await renderOnsets(generatePresses(intervalSeconds), 899.9);
  const errors = onsets.map((onset, index) =>
    Math.abs(onset - index * intervalSeconds),
  );
  expect(onsets).toHaveLength(15 * 97 * 2);
  expect(Math.max(...errors)).toBeLessThan(0.001);
}, 120_000);
