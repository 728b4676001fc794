import { Linking } from 'react-native';
import { commonStrings } from '../localization/common';
import { useRuntime } from './useRuntime';

/** Returns a function that opens `url` outside the app, and shows `errorMessage` as a toast if that fails. */
export function useOpenUrl(
  errorMessage: string = commonStrings.linkFailed,
): (url: string) => void {
  const { toasts } = useRuntime();
  return url => {
    Linking.openURL(url).catch(() => toasts.showToast(errorMessage, 'error'));
  };
}
