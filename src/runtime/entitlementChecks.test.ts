import { flushPromises } from '../../testing/flushPromises';
import { launchRuntime } from '../../testing/testRuntime';
import { createTestServices } from '../../testing/testServices';
import { deleteAllData } from './deleteAllData';
import { startEntitlementChecks } from './entitlementChecks';

let services, switches, runtime;

const getState = () => runtime.subscription.store.getState();

async function launchApp(switchValues = {}) {
  switches.setState(switchValues);
  runtime = launchRuntime(services, startEntitlementChecks);
  await flushPromises();
}

beforeEach(() => {
  ({ services, switches } = createTestServices());
});

test('launch finds an active subscription', async () => {
  await launchApp({ entitlement: 'active' });

  expect(getState().adsRemoved).toBe(true);
});

test('the cached answer holds after a restart with the store unreachable', async () => {
  await launchApp({ entitlement: 'active' });

  await launchApp({ billingStore: 'unreachable' });

  expect(getState().adsRemoved).toBe(true);
});

test('an expiry is found on returning to the foreground', async () => {
  await launchApp({ entitlement: 'active' });

  switches.setState({ appState: 'background', entitlement: 'none' });
  switches.setState({ appState: 'foreground' });
  await flushPromises();

  expect(getState().adsRemoved).toBe(false);
});

test('delete all keeps the cached answer while the store is unreachable', async () => {
  await launchApp({ entitlement: 'active' });
  switches.setState({ billingStore: 'unreachable' });

  await deleteAllData(runtime);
  await launchApp();

  expect(getState().adsRemoved).toBe(true);
});

test('delete all queries the store again', async () => {
  await launchApp({ entitlement: 'active' });
  switches.setState({ entitlement: 'none' });

  await deleteAllData(runtime);
  await flushPromises();

  expect(getState().adsRemoved).toBe(false);
});

test('an answer requested before a purchase does not undo the purchase', async () => {
  await launchApp();
  let resolveQuery;
  services.billing.isActive = () =>
    new Promise(resolve => {
      resolveQuery = resolve;
    });
  services.billing.purchase = async () => 'active';
  const check = runtime.subscription.checkEntitlement();

  await runtime.subscription.runOperation('purchase');
  resolveQuery(false);
  await check;

  expect(getState().adsRemoved).toBe(true);
});

test('a purchase removes ads when storage is full', async () => {
  await launchApp();
  switches.setState({ storage: 'full' });

  await runtime.subscription.runOperation('purchase');

  expect(getState().adsRemoved).toBe(true);
});

test('a second press during a purchase starts no second purchase', async () => {
  await launchApp();
  const purchase = jest.spyOn(services.billing, 'purchase');

  await Promise.all([
    runtime.subscription.runOperation('purchase'),
    runtime.subscription.runOperation('purchase'),
  ]);

  expect(purchase).toHaveBeenCalledTimes(1);
});

test.each([
  ['pending', { operation: 'purchase', result: 'pending' }],
  ['failed', null],
])(
  'reloading the offer after a %s purchase leaves the outcome %j',
  async (billingResult, expectedOutcome) => {
    await launchApp({ billingResult });
    await runtime.subscription.runOperation('purchase');

    await runtime.subscription.loadOffer();

    expect(getState().outcome).toEqual(expectedOutcome);
  },
);
