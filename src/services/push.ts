import type { Unsubscribe } from './emitter';

export interface PushMessage {
  body: string;
}

export interface PushService {
  /** Subscribes this installation to messages. Never prompts the user and never rejects. */
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
