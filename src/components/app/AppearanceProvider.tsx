import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from '../../hooks/useReducedMotion';
import { useSetting } from '../../hooks/useSetting';
import { ColorSchemeContext } from '../../styles/theme';

interface AppearanceProviderProps {
  children: ReactNode;
}

/** Resolves the colour scheme and reduced motion from the settings and the OS. */
export function AppearanceProvider({
  children,
}: AppearanceProviderProps): ReactElement {
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isReducedBySetting = useSetting('reducedMotion');
  const isReducedBySystem = useSystemReducedMotion();
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      <ReducedMotionContext value={isReducedBySetting || isReducedBySystem}>
        {children}
      </ReducedMotionContext>
    </ColorSchemeContext>
  );
}
