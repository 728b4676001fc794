import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderComponent } from '../../../testing/renderComponent';
import { createTestServices } from '../../../testing/testServices';
import { SubscriptionCard } from './SubscriptionCard';

test.each([
  ['Privacy policy', 'privacyPolicyUrl'],
  ['Terms of use', 'termsUrl'],
])('"%s" opens legalLinks.%s', async (name, field) => {
  const { services } = createTestServices();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderComponent(<SubscriptionCard />, services);

  await fireEvent.press(screen.getByRole('link', { name }));

  expect(openURL).toHaveBeenLastCalledWith(services.legalLinks[field]);
});

test('a subscriber can still open both links', async () => {
  const { services, switches } = createTestServices();
  switches.setState({ entitlement: 'active' });

  await renderComponent(<SubscriptionCard />, services);

  await screen.findByTestId('settings-manage-button');
  expect(screen.getAllByRole('link')).toHaveLength(2);
});
