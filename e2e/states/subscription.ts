import type { SwitchValues } from '../../dev/switches';
import type { AppDriver } from '../support/appDriver';
import type { ScreenStates } from '../support/screenStates';
import { scrollToHeading } from '../support/scrolling';

async function openCard(
  app: AppDriver,
  switches: Partial<SwitchValues>,
  buttonId?: string,
) {
  await app.launch('/settings', { switches });
  if (buttonId) {
    await app.tapElement(buttonId);
    await app.getElement('settings-subscription-notice').waitFor();
  }
  await scrollToHeading(app, 'Subscription');
}

const SUBSCRIBE = 'settings-subscribe-button';
const RESTORE = 'settings-restore-button';

export const states: ScreenStates = {
  offer: app => openCard(app, {}),
  loading: app => openCard(app, { billingStore: 'stalled' }),
  unreachable: app => openCard(app, { billingStore: 'unreachable' }),
  purchasing: async app => {
    await openCard(app, {});
    await app.setSwitches({ billingStore: 'stalled' });
    await app.tapElement(SUBSCRIBE);
  },
  pending: app => openCard(app, { billingResult: 'pending' }, SUBSCRIBE),
  cancelled: app => openCard(app, { billingResult: 'cancelled' }, SUBSCRIBE),
  failed: app => openCard(app, { billingResult: 'failed' }, SUBSCRIBE),
  purchased: app => openCard(app, {}, SUBSCRIBE),
  'nothing-to-restore': app => openCard(app, {}, RESTORE),
  active: app => openCard(app, { entitlement: 'active' }),
};
