import type { Clock } from '../services/clock';

export const deviceClock: Clock = {
  getDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
