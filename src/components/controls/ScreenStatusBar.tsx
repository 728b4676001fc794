import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { StatusBar } from 'react-native';
import { ColorSchemeContext } from '../../styles/theme';

/** Matches the status bar to the nearest colour scheme while this screen is on top. */
export function ScreenStatusBar(): ReactElement | null {
  const scheme = useContext(ColorSchemeContext);
  return useIsFocused() ? (
    <StatusBar
      barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
