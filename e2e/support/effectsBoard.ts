import { findCatalogDesign } from '../../src/data/catalog';
import type { Design } from '../../src/domain/design';
import { pauseAnimations } from './animationClock';
import type { AppDriver } from './appDriver';
import type { Seed } from '../../dev/seeds';

/** Opens Board on an unlocked copy of the catalog design `designId`, with animations paused. */
export async function openPausedBoard(
  app: AppDriver,
  designId: string,
  overrides: Partial<Design> = {},
  seed: Seed = {},
): Promise<void> {
  const design = findCatalogDesign(designId);
  if (!design) {
    throw new Error(`CATALOG has no design with the id "${designId}"`);
  }
  const copy: Design = {
    ...design,
    id: 'copy',
    isCatalog: false,
    unlockTaps: 0,
    ...overrides,
  };
  await app.launch('/board/copy', { seed: { ...seed, designs: [copy] } });
  await app.getElement('board-key-0').waitFor();
  if (copy.burst && !seed.settings?.reducedMotion) {
    // The effect layers mount after the keys.
    await app.page
      .getByTestId('effects-particle-view')
      .first()
      .waitFor({ state: 'attached' });
  }
  await pauseAnimations(app.page);
}
