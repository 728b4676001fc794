import { flushPromises } from '../../testing/flushPromises';
import { launchRuntime } from '../../testing/testRuntime';
import { createTestServices } from '../../testing/testServices';
import { deleteAllData } from './deleteAllData';
import { startRefreshNotificationSync } from './refreshNotificationSync';

let services, switches, runtime;

const enableNotification = () =>
  runtime.refreshNotification.enableNotification();
const getStatus = () => ({
  isEnabled: runtime.refreshNotification.enabledStore.getState(),
  isShown: services.notifications.state.isShown,
  error: runtime.refreshNotification.errorStore.getState(),
});

async function launchApp() {
  runtime = launchRuntime(services, startRefreshNotificationSync);
  await flushPromises();
}

async function reopenApp(switchValues = {}) {
  switches.setState({ appState: 'background', ...switchValues });
  switches.setState({ appState: 'foreground' });
  await flushPromises();
}

const ENABLED = { isEnabled: true, isShown: true, error: null };
const DISABLED = { isEnabled: false, isShown: false, error: null };

beforeEach(() => {
  ({ services, switches } = createTestServices());
  return launchApp();
});

test('a first launch neither prompts nor posts', () => {
  expect(services.notifications.state).toEqual({
    isShown: false,
    requestCount: 0,
  });
});

test('enabling prompts and posts', async () => {
  await enableNotification();

  expect(getStatus()).toEqual(ENABLED);
  expect(services.notifications.state.requestCount).toBe(1);
});

test('disabling removes the notification, also after a restart', async () => {
  await enableNotification();

  await runtime.refreshNotification.disableNotification();
  await launchApp();

  expect(getStatus()).toEqual(DISABLED);
});

test.each([
  ['a launch', launchApp],
  ['returning to the foreground', reopenApp],
])(
  '%s posts a cleared notification again, without a prompt',
  async (_, openApp) => {
    await enableNotification();
    await services.notifications.cancelNotification();

    await openApp();

    expect(services.notifications.state).toEqual({
      isShown: true,
      requestCount: 1,
    });
  },
);

test.each([
  ['denied', 'denied'],
  ['failing', 'failed'],
])(
  'a %s service leaves it disabled with the error "%s"',
  async (notifications, error) => {
    switches.setState({ notifications });

    await enableNotification();

    expect(getStatus()).toEqual({ ...DISABLED, error });
  },
);

test('granting a denied permission in system settings completes the request', async () => {
  switches.setState({ notifications: 'denied' });
  await enableNotification();

  await reopenApp({ notifications: 'persistent' });

  expect(getStatus()).toEqual(ENABLED);
});

test('a revoked permission is reported and the choice is kept', async () => {
  await enableNotification();

  await reopenApp({ notifications: 'denied' });

  expect(getStatus()).toMatchObject({ isEnabled: true, error: 'denied' });
});

test('a choice that cannot be stored leaves no notification', async () => {
  switches.setState({ storage: 'full' });

  await enableNotification();

  expect(getStatus()).toEqual(DISABLED);
});

test('delete all removes the notification', async () => {
  await enableNotification();

  await deleteAllData(runtime);
  await flushPromises();

  expect(getStatus()).toEqual(DISABLED);
});
