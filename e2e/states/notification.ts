import type { SwitchValues } from '../../dev/switches';
import type { AppDriver } from '../support/appDriver';
import type { ScreenStates } from '../support/screenStates';
import { scrollToHeading } from '../support/scrolling';

async function enableShortcut(
  app: AppDriver,
  notifications: SwitchValues['notifications'],
) {
  await app.launch('/settings', { switches: { notifications } });
  await app.tapElement('settings-notification-toggle');
  await scrollToHeading(app, 'Notifications');
}

export const states: ScreenStates = {
  persistent: app => enableShortcut(app, 'persistent'),
  transient: app => enableShortcut(app, 'transient'),
  denied: app => enableShortcut(app, 'denied'),
  failed: app => enableShortcut(app, 'failing'),
};
