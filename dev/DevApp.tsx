import { type ReactElement, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { DevPanel } from './panel/DevPanel';
import type { DevEnvironment } from './standIns';

interface DevAppProps {
  services: Services;
  environment: DevEnvironment;
}

/** The app, plus the dev panel that `thocket://dev` or `/dev` opens. */
export function DevApp({ services, environment }: DevAppProps): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    function handleUrl(url: string | null | undefined): void {
      if (url?.endsWith('/dev')) {
        setIsPanelOpen(true);
      }
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);

  return (
    <SafeAreaProvider>
      <App key={restartCount} services={services} />
      {isPanelOpen && (
        <DevPanel
          environment={environment}
          onRestart={() => setRestartCount(restartCount + 1)}
          onClose={() => setIsPanelOpen(false)}
        />
      )}
    </SafeAreaProvider>
  );
}
