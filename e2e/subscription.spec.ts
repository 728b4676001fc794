import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

const getNotice = (app: AppDriver) =>
  app.getElement('settings-subscription-notice');

async function expectBannerCountOnHome(app: AppDriver, expectedCount: number) {
  await app.tapElement('header-back-button');
  await expect(app.getElement('home-screen')).toBeVisible();
  await expect(app.getElement('ad-banner')).toHaveCount(expectedCount);
}

test('the offer shows its price and period', async ({ app }) => {
  await app.launch('/settings');

  await expect(app.getElement('settings-subscribe-button')).toHaveText(
    'Subscribe for £1.99 a month',
  );
});

test('a purchase removes ads', async ({ app }) => {
  await app.launch('/settings');

  await app.tapElement('settings-subscribe-button');

  await expect(app.getElement('settings-manage-button')).toBeVisible();
  await expectBannerCountOnHome(app, 0);
});

for (const [billingResult, message] of [
  ['pending', 'waiting for approval'],
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'couldn’t complete the purchase'],
] as const) {
  test(`a ${billingResult} purchase is reported and ads stay`, async ({
    app,
  }) => {
    await app.launch('/settings', { switches: { billingResult } });

    await app.tapElement('settings-subscribe-button');

    await expect(getNotice(app)).toContainText(message);
    await expectBannerCountOnHome(app, 1);
  });
}

test('approving a pending purchase activates it', async ({ app }) => {
  await app.launch('/settings', { switches: { billingResult: 'pending' } });
  await app.tapElement('settings-subscribe-button');
  await expect(getNotice(app)).toBeVisible();

  await app.setSwitches({ entitlement: 'active' });

  await expect(app.getElement('settings-manage-button')).toBeVisible();
  await expect(getNotice(app)).toBeHidden();
});

test('restoring a purchase removes ads', async ({ app }) => {
  await app.launch('/settings', { switches: { entitlement: 'restorable' } });

  await app.tapElement('settings-restore-button');

  await expect(getNotice(app)).toContainText('restored');
  await expectBannerCountOnHome(app, 0);
});

test('restoring without a purchase says so', async ({ app }) => {
  await app.launch('/settings');

  await app.tapElement('settings-restore-button');

  await expect(getNotice(app)).toContainText('no active subscription');
});

test('an unreachable store shows an error, and a retry loads the offer', async ({
  app,
}) => {
  await app.launch('/settings', { switches: { billingStore: 'unreachable' } });
  await expect(app.getElement('settings-offer-notice')).toContainText(
    'ads stay',
  );

  await app.setSwitches({ billingStore: 'reachable' });
  await app.tapElement('settings-offer-retry-button');

  await expect(app.getElement('settings-subscribe-button')).toBeEnabled();
});

test('an expired subscription brings ads back', async ({ app }) => {
  await app.launch('/', { switches: { entitlement: 'active' } });
  await expect(app.getElement('ad-banner')).toBeHidden();

  await app.setSwitches({ appState: 'background', entitlement: 'none' });
  await app.setSwitches({ appState: 'foreground' });

  await expect(app.getElement('ad-banner')).toBeVisible();
});
