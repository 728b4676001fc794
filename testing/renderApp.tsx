import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../src/App';
import type { Services } from '../src/services/services';

/** Renders the whole app as a cold start from the link `thocket://<path>`. */
export async function renderApp(services: Services, path = '') {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`thocket://${path}`);
  const result = await render(<App services={services} />);
  await screen.findAllByTestId(/-screen$/, {}, { timeout: 10_000 });
  return result;
}
