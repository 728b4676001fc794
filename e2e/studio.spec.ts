import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

function listStoredDesigns(app: AppDriver) {
  return app.page.evaluate(() => {
    const { storage } = window.thocketDev.services;
    return storage
      .getAllKeys()
      .filter(key => key.startsWith('design/'))
      .map(key => JSON.parse(storage.getString(key)));
  });
}

async function dragAcross(app: AppDriver, element, offsetX: number) {
  await element.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await element.boundingBox();
  const { mouse } = app.page;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 6 });
  await mouse.up();
}

async function changeMaterial(app: AppDriver) {
  await app.tapElement('studio-material-tab');
  await app.tapElement('studio-material-option-jelly');
}

async function expectMaterial(app: AppDriver, material: string) {
  await expect(
    app.getElement(`studio-material-option-${material}`),
  ).toBeChecked();
}

test.describe('opened by link', () => {
  test.beforeEach(({ app }) => app.launch('/studio/matcha_latte'));

  test('undo restores the previous material and redo reapplies the change', async ({
    app,
  }) => {
    await changeMaterial(app);

    await app.tapElement('studio-undo-button');
    await expectMaterial(app, 'pbt');

    await app.tapElement('studio-redo-button');
    await expectMaterial(app, 'jelly');
  });

  test('a saved design saves again after a colour change and Studio stays open', async ({
    app,
  }) => {
    await app.tapElement('studio-save-button');
    await expect(app.getElement('studio-save-button')).toHaveText('Saved');

    await app.tapElement('studio-color-tab');
    await app.tapElement('studio-color-option-coral');
    await app.tapElement('studio-save-button');

    await expect(app.getElement('studio-save-button')).toHaveText('Saved');
    await expect(app.getElement('studio-screen')).toBeVisible();
    expect(await listStoredDesigns(app)).toMatchObject([
      { capColors: Array(16).fill('#FF7A66') },
    ]);
  });

  test('one slider drag is one undo step', async ({ app }) => {
    await app.tapElement('studio-height-tab');
    await dragAcross(app, app.getElement('studio-height-slider'), -160);
    await expect(app.page.getByText('1 mm', { exact: true })).toBeVisible();

    await app.tapElement('studio-undo-button');

    await expect(app.getElement('studio-height-option-classic')).toBeChecked();
    await expect(app.getElement('studio-undo-button')).toBeDisabled();
    await expect(app.getElement('studio-redo-button')).toBeEnabled();
  });

  test('one drag on the colour wheel is one undo step', async ({
    app,
    page,
  }) => {
    await app.tapElement('studio-color-tab');
    const hexInput = app.getElement('studio-hex-input');
    const initialColor = await hexInput.inputValue();
    await dragAcross(app, page.getByLabel('Colour wheel'), 55);
    await expect(hexInput).not.toHaveValue(initialColor);

    await app.tapElement('studio-undo-button');

    await expect(hexInput).toHaveValue(initialColor);
    await expect(app.getElement('studio-undo-button')).toBeDisabled();
  });

  test('rotation keeps the tab, the edits and the history', async ({
    app,
    page,
  }) => {
    await changeMaterial(app);

    await page.setViewportSize({ width: 844, height: 390 });

    await expectMaterial(app, 'jelly');
    await expect(app.getElement('studio-undo-button')).toBeEnabled();
  });

  test('unsaved changes survive a restart', async ({ app }) => {
    await changeMaterial(app);

    await app.launch('/studio');

    await app.tapElement('studio-material-tab');
    await expectMaterial(app, 'jelly');
  });

  test('opening another design after a restart asks about the unsaved changes', async ({
    app,
  }) => {
    await changeMaterial(app);

    await app.launch('/studio/big_escape');
    await app.tapElement('studio-unsaved-dialog-save');

    await expect(app.getElement('studio-name-text')).toHaveText('Big Escape');
    expect(await listStoredDesigns(app)).toMatchObject([{ material: 'jelly' }]);
  });

  test('Keep editing cancels Back', async ({ app }) => {
    await changeMaterial(app);

    await app.tapElement('header-back-button');
    await app.tapElement('studio-unsaved-dialog-cancel');

    await expectMaterial(app, 'jelly');
  });

  test('Discard leaves Studio and drops the changes', async ({ app }) => {
    await changeMaterial(app);

    await app.tapElement('header-back-button');
    await app.tapElement('studio-unsaved-dialog-discard');
    await expect(app.getElement('studio-screen')).toBeHidden();

    await app.launch('/studio/matcha_latte');
    await app.tapElement('studio-material-tab');
    await expectMaterial(app, 'pbt');
  });

  test('a new design is named, resized and saved', async ({ app }) => {
    await app.tapElement('studio-name-button');
    await app.tapElement('studio-new-button');
    await app.tapElement('studio-name-button');
    await app.getElement('studio-name-input').fill('내 키보드');
    await app.tapElement('studio-menu-size-option-25');
    await app.tapElement('studio-done-button');

    await app.tapElement('studio-save-button');

    await expect(app.getElement('studio-key-24')).toBeVisible();
    expect(await listStoredDesigns(app)).toMatchObject([
      { name: '내 키보드', size: 25 },
    ]);
  });

  test('a focused field stays in view when the window shrinks as for a keyboard', async ({
    app,
    page,
  }) => {
    await app.tapElement('studio-color-tab');
    await app.tapElement('studio-hex-input');

    await page.setViewportSize({ width: 390, height: 480 });

    await expect(app.getElement('studio-hex-input')).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('opened from Board', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch('/board/matcha_latte');
    await app.tapElement('board-edit-button');
    await changeMaterial(app);
    await app.tapElement('studio-save-button');
  });

  test('Back shows the saved copy', async ({ app, page }) => {
    const [copy] = await listStoredDesigns(app);

    await app.tapElement('header-back-button');

    await expect(page).toHaveURL(new RegExp(`/board/${copy.id}$`));
  });

  test("deleting the design also closes the design's Board", async ({
    app,
  }) => {
    await app.tapElement('studio-name-button');
    await app.tapElement('studio-delete-button');
    await app.tapElement('studio-delete-dialog-confirm');

    await expect(app.getElement('home-screen')).toBeVisible();
    await expect(app.getElement('toast-message')).toHaveText(
      'Matcha Latte was deleted.',
    );
    expect(await listStoredDesigns(app)).toEqual([]);
  });
});
