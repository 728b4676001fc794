import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeProvider } from '../src/components/app/RuntimeProvider';
import type { Services } from '../src/services/services';

/** Renders one component inside the app's providers, without any screen. */
export function renderComponent(element: ReactElement, services: Services) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <RuntimeProvider services={services}>
          <NavigationContainer>{children}</NavigationContainer>
        </RuntimeProvider>
      </GestureHandlerRootView>
    );
  }
  return render(element, { wrapper: Providers });
}
