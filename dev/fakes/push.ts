import { createEmitter } from '../../src/services/emitter';
import type { PushMessage, PushService } from '../../src/services/push';

export interface FakePush extends PushService {
  getRegistrationCount(): number;
  /** Delivers `message` once `register` has been called, as a vendor would. */
  emitMessage(message: PushMessage): void;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  let registrationCount = 0;
  return {
    async register() {
      registrationCount++;
    },
    onMessage: messages.subscribe,
    getRegistrationCount: () => registrationCount,
    emitMessage(message) {
      if (registrationCount > 0) {
        messages.emit(message);
      }
    },
  };
}
