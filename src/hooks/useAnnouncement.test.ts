import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('each new message is announced once', async () => {
  const { rerender } = await renderHook(useAnnouncement, {
    initialProps: 'Too short',
  });

  await rerender('Too short');
  await rerender('Too long');

  expect(announce.mock.calls).toEqual([['Too short'], ['Too long']]);
});

test('a null message is not announced', async () => {
  await renderHook(() => useAnnouncement(null));

  expect(announce).not.toHaveBeenCalled();
});
