import { findCatalogDesign } from '../data/catalog';
import { HOUSE_ADS } from '../data/houseAds';
import { createHouseAds } from './houseAds';

test('the rotation shows every ad and then repeats', () => {
  const ads = createHouseAds();
  const expectedTitles = [...HOUSE_ADS, HOUSE_ADS[0]].map(({ title }) => title);

  expect(expectedTitles.map(() => ads.showBanner().title)).toEqual(
    expectedTitles,
  );
});

test('every ad has catalog artwork', () => {
  const ads = createHouseAds();

  expect(HOUSE_ADS.map(() => ads.showBanner().artwork?.id)).toEqual(
    HOUSE_ADS.map(({ designId }) => designId),
  );
});

test.each(HOUSE_ADS.flatMap(({ destination }) => destination.params ?? []))(
  'the advertised design $designId is unlocked from the start',
  ({ designId }) => {
    expect(findCatalogDesign(designId).unlockTaps).toBe(0);
  },
);
