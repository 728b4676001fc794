import { fireEvent, screen } from '@testing-library/react-native';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { renderComponent } from '../../../testing/renderComponent';
import { createTestServices } from '../../../testing/testServices';
import { SCENES } from '../../data/scenes';
import { COLORS } from '../../styles/colors';
import { DesignBackground, PHOTO_SCRIM_COLOR } from './DesignBackground';

extend([a11yPlugin]);

const INCLUDE_HIDDEN = { includeHiddenElements: true };

function renderBackground(scenePhotoUri) {
  return renderComponent(
    <DesignBackground design={{ sceneId: 'nebula', scenePhotoUri }} />,
    createTestServices().services,
  );
}

test('a design without a photo shows its preset scene', async () => {
  await renderBackground(null);

  expect(
    screen.getByTestId('scene-nebula-background', INCLUDE_HIDDEN),
  ).toBeOnTheScreen();
});

test('a photo that fails to load gives way to the default scene', async () => {
  await renderBackground('missing.jpg');

  await fireEvent(
    screen.getByTestId('scene-photo-image', INCLUDE_HIDDEN),
    'error',
    { nativeEvent: { error: 'No such file' } },
  );

  expect(
    screen.getByTestId(`scene-${SCENES[0].id}-background`, INCLUDE_HIDDEN),
  ).toBeOnTheScreen();
});

test('text keeps a contrast of 4.5 over a white photo', () => {
  const channel = 255 * (1 - colord(PHOTO_SCRIM_COLOR).alpha());

  expect(
    colord({ r: channel, g: channel, b: channel }).contrast(COLORS.dark.text),
  ).toBeGreaterThanOrEqual(4.5);
});
