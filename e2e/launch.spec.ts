import { expect, test } from './support/test';

test('the dev panel opens by link', async ({ app }) => {
  await app.launch('/dev');

  await expect(app.getElement('dev-panel')).toBeVisible();
});
