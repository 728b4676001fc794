import { expect, test } from './support/test';

const TOGGLE = 'settings-notification-toggle';

test('the refresh shortcut is off until chosen, and stays on after a restart', async ({
  app,
}) => {
  await app.launch('/settings');
  await expect(app.getElement(TOGGLE)).not.toBeChecked();

  await app.tapElement(TOGGLE);
  await expect(app.getElement(TOGGLE)).toBeChecked();
  await app.launch('/settings');

  await expect(app.getElement(TOGGLE)).toBeChecked();
});

test('a denied permission is explained, and allowing it turns the shortcut on', async ({
  app,
}) => {
  await app.launch('/settings', { switches: { notifications: 'denied' } });
  await app.tapElement(TOGGLE);
  await expect(app.getElement('settings-notification-notice')).toContainText(
    'Notifications are off',
  );
  await expect(app.getElement(TOGGLE)).not.toBeChecked();

  await app.tapElement('settings-notification-permission-button');

  await expect(app.getElement(TOGGLE)).toBeChecked();
  await expect(app.getElement('settings-notification-notice')).toBeHidden();
});
