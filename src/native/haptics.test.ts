import HapticFeedback from 'react-native-haptic-feedback';
import { createDeviceHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({
  __esModule: true,
  default: { triggerPattern: jest.fn() },
}));

beforeEach(() => HapticFeedback.triggerPattern.mockClear());

test.each([
  [5, 0.05, 9],
  [50, 0.5, 14],
  [100, 1, 20],
])(
  'intensity %d plays one transient of strength %d for %d ms',
  (intensity, strength, duration) => {
    createDeviceHaptics().playPulse(intensity);

    const [events] = HapticFeedback.triggerPattern.mock.calls[0];
    expect(events).toMatchObject([
      { time: 0, type: 'transient', intensity: strength, duration },
    ]);
  },
);

test('intensity 0 does not reach the motor', () => {
  createDeviceHaptics().playPulse(0);

  expect(HapticFeedback.triggerPattern).not.toHaveBeenCalled();
});
