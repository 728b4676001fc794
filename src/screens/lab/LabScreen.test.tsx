import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressElement } from '../../../testing/interactions';
import { createKeyboardDriver } from '../../../testing/keyboardDriver';
import { renderApp } from '../../../testing/renderApp';
import { readStoredData } from '../../../testing/storedData';
import { createTestServices } from '../../../testing/testServices';
import { findCatalogDesign } from '../../data/catalog';
import { getSoundBank } from '../../data/soundBanks';

const CATALOG_DESIGN = findCatalogDesign('night_drive');
const createRecents = designId => [
  { designId, openedAt: '2027-03-09T09:00:00.000Z' },
];

async function renderLab(mode, seed = {}, overrides = {}) {
  const { services, switches } = createTestServices({
    recents: createRecents(CATALOG_DESIGN.id),
    ...seed,
  });
  await renderApp({ ...services, ...overrides }, 'lab');
  await pressElement(`lab-mode-option-${mode}`);
  const { listStartedSamples } = services.audio;
  return {
    services,
    listStartedSamples,
    getLastBankId: () => listStartedSamples().at(-1).bankId,
    readData: () => readStoredData(services.storage),
    setSwitches: values => act(() => switches.setState(values)),
  };
}

async function tapKey(area) {
  const keyboard = await createKeyboardDriver(area);
  await keyboard.tapKey(0);
}

describe('Compare', () => {
  it('starts with the switch of the current design', async () => {
    const { getLastBankId } = await renderLab('compare');
    await tapKey('lab-slot-0');
    expect(getLastBankId()).toBe(CATALOG_DESIGN.switchBankId);
  });

  it('puts a picked switch in the selected slot only', async () => {
    const { getLastBankId } = await renderLab('compare');
    await pressElement('lab-slot-count-option-3');
    await pressElement('lab-switch-option-office_dome');
    await tapKey('lab-slot-0');
    expect(getLastBankId()).toBe(CATALOG_DESIGN.switchBankId);
    await tapKey('lab-slot-2');
    expect(getLastBankId()).toBe('office_dome');
  });

  it('selects a visible slot when the third is removed', async () => {
    await renderLab('compare');
    await pressElement('lab-slot-count-option-3');
    await pressElement('lab-slot-count-option-2');
    expect(screen.getByTestId('lab-slot-option-1')).toBeChecked();
  });

  it('does not count presses as taps', async () => {
    const { readData, setSwitches } = await renderLab('compare');
    await tapKey('lab-slot-0');
    await setSwitches({ appState: 'background' });
    expect(readData().dailyTaps).toEqual([]);
  });
});

describe('Guess', () => {
  const findOtherChoice = bankId =>
    screen.getAllByTestId(new RegExp(`^lab-choice-option-(?!${bankId}$)`))[0];

  /** Returns the text, labels, states, test ids, styles and SVG paths under `element`. */
  function describeElement(element) {
    if (typeof element === 'string') {
      return [element];
    }
    const props = Object.entries(element.props).filter(([name]) =>
      /^(aria-|accessibility|(testID|style|d)$)/.test(name),
    );
    return [
      JSON.stringify(props),
      ...element.children.flatMap(describeElement),
    ];
  }

  /** Renders a round whose choices are fixed and whose hidden switch is at `hiddenIndex`. */
  async function captureRound(hiddenIndex) {
    // A constant source leaves the shuffle in catalog order and decides only the hidden index.
    const random = () => hiddenIndex / 4;
    const lab = await renderLab('guess', {}, { random });
    await tapKey('lab-hidden');
    const capture = {
      hiddenBankId: lab.getLastBankId(),
      elements: describeElement(screen.getByTestId('lab-screen')),
      pulseIntensities: lab.services.haptics.pulseIntensities,
    };
    await screen.unmount();
    return capture;
  }

  it('looks and feels the same whichever choice is hidden', async () => {
    const first = await captureRound(0);
    const second = await captureRound(2);
    expect(first.hiddenBankId).not.toBe(second.hiddenBankId);
    expect(first.elements).toEqual(second.elements);
    expect(first.pulseIntensities).toEqual(second.pulseIntensities);
  });

  it('plays whole keystrokes with the release sound off', async () => {
    const { listStartedSamples } = await renderLab('guess', {
      settings: { releaseSound: false },
    });
    expect(listStartedSamples()).toMatchObject([
      { direction: 'press' },
      { direction: 'release' },
    ]);
  });

  it('auditions a choice without answering', async () => {
    const { getLastBankId } = await renderLab('guess');
    const choice = findOtherChoice(getLastBankId());
    await fireEvent.press(choice);
    expect(choice).toHaveProp('testID', `lab-choice-option-${getLastBankId()}`);
    expect(screen.getByText('Which switch is this?')).toBeOnTheScreen();
  });

  it('reveals the hidden switch after a wrong answer', async () => {
    const { getLastBankId } = await renderLab('guess');
    const { id, switchName } = getSoundBank(getLastBankId());
    await fireEvent.press(findOtherChoice(id));
    await pressElement('lab-answer-button');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByText(`It was ${switchName}.`)).toBeOnTheScreen();
  });

  it('keeps a wrong answer when the hidden switch is auditioned afterwards', async () => {
    const { getLastBankId } = await renderLab('guess');
    const hiddenBankId = getLastBankId();
    await fireEvent.press(findOtherChoice(hiddenBankId));
    await pressElement('lab-answer-button');
    await pressElement(`lab-choice-option-${hiddenBankId}`);
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  it('keeps the streak across a change of mode', async () => {
    const { getLastBankId } = await renderLab('guess');
    await pressElement(`lab-choice-option-${getLastBankId()}`);
    await pressElement('lab-answer-button');
    await pressElement('lab-mode-option-ab');
    await pressElement('lab-mode-option-guess');
    expect(screen.getByText('2 more for 6 choices')).toBeOnTheScreen();
  });

  it('explains a muted volume until it is turned up', async () => {
    await renderLab('guess', { settings: { volume: 0 } });
    expect(screen.getByTestId('lab-muted-notice')).toBeOnTheScreen();
    await pressElement('lab-unmute-button');
    expect(screen.queryByTestId('lab-muted-notice')).toBeNull();
  });
});

describe('A/B', () => {
  async function applyChallenger({ getLastBankId }) {
    await tapKey('lab-b');
    const challengerId = getLastBankId();
    await pressElement('lab-pick-b-button');
    await pressElement('lab-finish-button');
    await pressElement('lab-apply-button');
    return challengerId;
  }

  it('applies to a catalog design through a copy that becomes current', async () => {
    const lab = await renderLab('ab');
    const switchBankId = await applyChallenger(lab);
    const { designs, recents } = lab.readData();
    expect(designs).toMatchObject([
      { name: CATALOG_DESIGN.name, isCatalog: false, switchBankId },
    ]);
    expect(recents.map(recent => recent.designId)).toContain(designs[0].id);
  });

  it('updates the same copy on a second apply', async () => {
    const lab = await renderLab('ab');
    await applyChallenger(lab);
    await pressElement('lab-restart-button');
    const switchBankId = await applyChallenger(lab);
    expect(lab.readData().designs).toMatchObject([{ switchBankId }]);
  });

  it('offers no Apply when the current switch wins', async () => {
    await renderLab('ab');
    await pressElement('lab-pick-a-button');
    await pressElement('lab-finish-button');
    expect(screen.getByText(/^Uses your favourite/)).toBeOnTheScreen();
    expect(screen.queryByTestId('lab-apply-button')).toBeNull();
  });

  it('reports a refused save and keeps Apply available', async () => {
    const lab = await renderLab('ab');
    await lab.setSwitches({ storage: 'full' });
    await applyChallenger(lab);
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByTestId('lab-apply-button')).toBeEnabled();
  });
});
