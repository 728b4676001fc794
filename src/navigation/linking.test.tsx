import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime } from '../../testing/fakeTime';
import { deliverLink } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/testServices';
import { App } from '../App';
import { CATALOG } from '../data/catalog';
import { createBoardLink, REFRESH_LINK } from '../domain/links';
import { createRuntime } from '../runtime/createRuntime';

const LOCKED_DESIGN = CATALOG.find(design => design.unlockTaps === 1000);
const TRANSITION_MS = 1500;

let services;

/** The mounted screens, bottom first. */
const listStack = () =>
  screen
    .getAllByTestId(/-screen$/, { includeHiddenElements: true })
    .map(element => element.props.testID.replace('-screen', ''));

async function openLinkCold(url) {
  await renderApp(services, url.replace('thocket://', ''));
  await advanceTime(TRANSITION_MS);
}

async function sendLink(url) {
  await deliverLink(url);
  await advanceTime(TRANSITION_MS);
}

async function openLinkWarm(url) {
  await renderApp(services, 'records');
  await sendLink(url);
}

beforeEach(() => {
  ({ services } = createTestServices());
});

describe.each([
  ['cold', openLinkCold],
  ['warm', openLinkWarm],
])('on a %s start', (_, openLink) => {
  test.each([
    [REFRESH_LINK, 'refresh'],
    [createBoardLink('night_drive'), 'board'],
  ])('%s opens above Home', async (url, expectedScreen) => {
    await openLink(url);

    expect(listStack()).toEqual(['home', expectedScreen]);
  });

  test.each([
    ['no_such_design', /isn’t here any more/],
    [LOCKED_DESIGN.id, /unlocks after 1,000 more taps/],
  ])('the design %s lands on Home with a message', async (id, message) => {
    await openLink(createBoardLink(id));

    expect(listStack()).toEqual(['home']);
    expect(screen.getByTestId('toast-message')).toHaveTextContent(message);
  });

  test('a deleted design lands on Home with a message', async () => {
    const { library } = createRuntime(services);
    const { id } = library.saveDesign(CATALOG[0]);
    library.deleteDesign(id);

    await openLink(createBoardLink(id));

    expect(listStack()).toEqual(['home']);
    expect(screen.getByTestId('toast-message')).toHaveTextContent(
      /isn’t here any more/,
    );
  });
});

test('alternating links stack no duplicates', async () => {
  await openLinkCold(createBoardLink('big_escape'));

  await sendLink(REFRESH_LINK);
  await sendLink(createBoardLink('big_escape'));

  expect(listStack()).toEqual(['home', 'board']);
});

test('a link to the open screen starts it again', async () => {
  await openLinkCold(REFRESH_LINK);
  const previousScreen = screen.getByTestId('refresh-screen');

  await sendLink(REFRESH_LINK);

  expect(listStack()).toEqual(['home', 'refresh']);
  expect(previousScreen).not.toBeOnTheScreen();
});

test('an unknown path keeps the open screen', async () => {
  await openLinkWarm('thocket://nowhere');

  expect(listStack()).toEqual(['home', 'records']);
});

test('a launch link that arrives late still opens', async () => {
  Linking.getInitialURL.mockReturnValue(
    new Promise(resolve => setTimeout(resolve, 1000, REFRESH_LINK)),
  );

  await render(<App services={services} />);
  await advanceTime(TRANSITION_MS);

  expect(listStack()).toEqual(['home', 'refresh']);
});

test('a notification press on a warm start opens Refresh above Home', async () => {
  await renderApp(services, 'records');

  await act(async () => services.notifications.pressNotification());
  await advanceTime(TRANSITION_MS);

  expect(listStack()).toEqual(['home', 'refresh']);
});

test('the notification press that launched the app opens Refresh above Home', async () => {
  services.notifications.subscribeToPress = listener => {
    listener();
    return () => {};
  };

  await renderApp(services);
  await advanceTime(TRANSITION_MS);

  expect(listStack()).toEqual(['home', 'refresh']);
});

test('Back from a warm link returns to Home', async () => {
  await openLinkWarm(createBoardLink('big_escape'));

  await fireEvent.press(screen.getByTestId('header-back-button'));
  await advanceTime(TRANSITION_MS);

  expect(listStack()).toEqual(['home']);
});

test('a link waits for the answer about unsaved changes in Studio', async () => {
  await renderApp(services, 'studio/big_escape');
  await fireEvent.press(screen.getByTestId('studio-material-tab'));
  await fireEvent.press(screen.getByTestId('studio-material-option-jelly'));

  await sendLink(REFRESH_LINK);
  expect(listStack()).toEqual(['home', 'studio']);
  await fireEvent.press(screen.getByTestId('studio-unsaved-dialog-save'));
  await advanceTime(TRANSITION_MS);

  expect(listStack()).toEqual(['home', 'refresh']);
});

test('a link during a session asks before ending it', async () => {
  await renderApp(services, 'session');
  await fireEvent.press(screen.getByTestId('session-start-button'));
  await advanceTime(TRANSITION_MS);

  await sendLink(REFRESH_LINK);
  expect(listStack()).toEqual(['home', 'session']);
  await fireEvent.press(screen.getByTestId('session-leave-dialog-confirm'));
  await advanceTime(TRANSITION_MS);

  expect(listStack()).toEqual(['home', 'refresh']);
});
