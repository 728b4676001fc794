import { createTestServices } from '../../testing/testServices';
import { createRuntime } from './createRuntime';
import { startPushMessages } from './pushMessages';

test('launch registers once', () => {
  const { services } = createTestServices();

  startPushMessages(createRuntime(services));

  expect(services.push.getRegistrationCount()).toBe(1);
});

test('a message shows as a toast', () => {
  const { services } = createTestServices();
  const runtime = createRuntime(services);
  startPushMessages(runtime);

  services.push.emitMessage({ body: 'Hello' });

  expect(runtime.toasts.store.getState().message).toBe('Hello');
});
