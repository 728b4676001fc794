import { CATALOG } from '../../src/data/catalog';
import { studioStrings } from '../../src/localization/studio';
import type { AppDriver } from '../support/appDriver';
import type { ScreenStates } from '../support/screenStates';
import { choosePhoto, createPhoto } from '../support/studio';

const USER_DESIGN = {
  ...CATALOG[0],
  id: 'my_design',
  name: 'The Longest Name That Will Fit',
  isCatalog: false,
  unlockTaps: 0,
};

async function openTab(
  app: AppDriver,
  tabId: string,
  designId = 'matcha_latte',
) {
  await app.launch(`/studio/${designId}`, { seed: { designs: [USER_DESIGN] } });
  await app.tapElement(`studio-${tabId}-tab`);
}

export const states: ScreenStates = {
  ...Object.fromEntries(
    Object.keys(studioStrings.tabs).map(tabId => [
      `tab-${tabId}`,
      (app: AppDriver) => openTab(app, tabId),
    ]),
  ),
  'new-design': app => app.launch('/studio?isNew=true'),
  'several-keys': async app => {
    await openTab(app, 'color', 'night_drive');
    await app.tapElement('studio-scope-option-several');
    await app.tapKey('studio-key-5');
    await app.tapKey('studio-key-10');
  },
  'invalid-hex': async app => {
    await openTab(app, 'color');
    await app.getElement('studio-hex-input').fill('#GG0000');
  },
  'legend-too-long': async app => {
    await openTab(app, 'legends');
    await app.tapElement('studio-legend-option-word');
    await app.getElement('studio-legend-input').fill('WWWWWWWW');
    await app.getElement('studio-legend-input').fill('WWWWWWWWW');
  },
  photo: async app => {
    await openTab(app, 'scene');
    await choosePhoto(app, await createPhoto(app, 800, 600));
    await app.getElement('scene-photo-image').first().waitFor();
  },
  'photo-on-board': async app => {
    await app.launch('/board/night_drive');
    await app.tapElement('board-edit-button');
    await app.tapElement('studio-scene-tab');
    await choosePhoto(app, await createPhoto(app, 800, 600));
    await app.getElement('scene-photo-image').first().waitFor();
    await app.tapElement('studio-save-button');
    await app.page
      .getByTestId('studio-screen')
      .getByTestId('header-back-button')
      .tap();
    await app.getElement('toast').waitFor({ state: 'hidden' });
  },
  'photo-denied': async app => {
    await openTab(app, 'scene');
    await app.setSwitches({ photos: 'denied' });
    await app.tapElement('studio-scene-option-photo');
  },
  'no-vibration': async app => {
    await openTab(app, 'vibration');
    await app.tapElement('studio-vibration-option-off');
  },
  menu: async app => {
    await openTab(app, 'switch', USER_DESIGN.id);
    await app.tapElement('studio-name-button');
  },
  delete: async app => {
    await openTab(app, 'switch', USER_DESIGN.id);
    await app.tapElement('studio-name-button');
    await app.tapElement('studio-delete-button');
  },
  unsaved: async app => {
    await openTab(app, 'material');
    await app.tapElement('studio-material-option-jelly');
    await app.tapElement('header-back-button');
  },
};
