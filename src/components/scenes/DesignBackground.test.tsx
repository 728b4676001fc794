import { fireEvent, screen } from '@testing-library/react-native';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { renderComponent } from '../../../testing/renderComponent';
import { createTestServices } from '../../../testing/testServices';
import { SCENES } from '../../data/scenes';
import { COLORS } from '../../styles/colors';
import { DesignBackground } from './DesignBackground';
import { STATUS_BAR_SCRIM_COLOR } from './StatusBarScrim';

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

test.each([
  ['an overlay', COLORS.dark.overlay],
  ['the status bar scrim', STATUS_BAR_SCRIM_COLOR],
])('text on %s keeps a contrast of 4.5 over a white photo', (_, backing) => {
  const { r, g, b, a } = colord(backing).toRgb();
  const blendWithWhite = channel => channel * a + 255 * (1 - a);
  const background = colord({
    r: blendWithWhite(r),
    g: blendWithWhite(g),
    b: blendWithWhite(b),
  });

  expect(background.contrast(COLORS.dark.text)).toBeGreaterThanOrEqual(4.5);
});
