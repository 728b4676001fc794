import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

export function pressElement(testId: string) {
  return fireEvent.press(screen.getByTestId(testId));
}

/** Delivers `url` to the running app, as a widget or another app does. */
export async function deliverLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => listener({ url }));
}
