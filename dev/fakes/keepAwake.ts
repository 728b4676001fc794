import type { KeepAwake } from '../../src/services/keepAwake';

export interface FakeKeepAwake extends KeepAwake {
  isEnabled: boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const keepAwake: FakeKeepAwake = {
    isEnabled: false,
    setEnabled: isEnabled => {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
