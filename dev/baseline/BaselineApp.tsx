import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { RuntimeProvider } from '../../src/components/app/RuntimeProvider';
import { useDesign } from '../../src/hooks/useDesign';
import type { Services } from '../../src/services/services';
import { FONT_ASSETS } from '../../src/styles/fonts';
import { BENCHMARK_DESIGN_ID } from './baselineRoute';
import { PressableBoard } from './PressableBoard';

interface BaselineAppProps {
  services: Services;
}

function BaselineScreen(): ReactElement | undefined {
  const design = useDesign(BENCHMARK_DESIGN_ID);
  return design && <PressableBoard design={design} />;
}

/** Hosts `PressableBoard` on the app's own runtime. */
export function BaselineApp({ services }: BaselineAppProps): ReactElement {
  useFonts(FONT_ASSETS);
  return (
    <RuntimeProvider services={services}>
      <NavigationContainer>
        <BaselineScreen />
      </NavigationContainer>
    </RuntimeProvider>
  );
}
