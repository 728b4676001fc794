import { format } from 'node:util';
import { Linking } from 'react-native';
import { createSeededRandom, drawItem } from '../src/domain/random';
import * as controls from './testing/controlActions';
import { createDevice } from './testing/device';
import { filterByTestId, listVisibleElements } from './testing/elements';
import { createKeyAction } from './testing/keyActions';
import { SCREEN_TEST_IDS } from './testing/screenPaths';
import * as system from './testing/systemActions';
import { createTapModel } from './testing/tapModel';

const SEED = Number(process.env.WALK_SEED ?? 1);
const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 5000);
const PRINTED_ACTION_COUNT = 30;
const MAX_MESSAGE_LENGTH = 2500;
const TIMEOUT_MS = 30 * 60_000;
/** The shortest pauses let the next action arrive during a transition or a request. */
const PAUSES_MS = [0, 0, 50, 50, 200];

const ACTION_WEIGHTS = [
  [controls.pressButton, 100],
  [controls.longPressButton, 4],
  [controls.enterText, 30],
  [controls.moveSlider, 15],
  [controls.dismissDialog, 10],
  [createKeyAction(), 30],
  [createKeyAction(controls.pressButton), 6],
  [createKeyAction(system.resizeWindow), 1],
  [createKeyAction(system.visitBackground), 2],
  [createKeyAction(system.openLink), 1],
  [createKeyAction(system.skipTime), 2],
  [system.openLink, 4],
  [system.pressNotification, 1],
  [system.resizeWindow, 1],
  [system.changeDate, 2],
  [system.skipTime, 4],
  [system.changeSwitch, 12],
  [system.changePickedFile, 3],
  [system.disturbAudio, 3],
  [system.restoreServices, 3],
  [system.visitBackground, 3],
  [system.restartApp, 1],
];
const ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array(weight).fill(action),
);

function listVisibleScreenIds() {
  return filterByTestId(listVisibleElements(), /-screen$/).map(
    ({ props }) => props.testID,
  );
}

function recordConsoleMessages() {
  const messages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) =>
        messages.push(format(...args).slice(0, MAX_MESSAGE_LENGTH)),
      );
  }
  return messages;
}

test(
  `a random walk of ${ACTION_COUNT} actions has no crash, console error, stuck key or lost tap`,
  async () => {
    const consoleMessages = recordConsoleMessages();
    jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const device = createDevice();
    const actionLog = [];
    const visitedScreenIds = new Set();
    const walk = {
      device,
      random: createSeededRandom(SEED),
      tapModel: createTapModel(device),
      logAction: description => actionLog.push(description),
    };

    async function runAction(action) {
      const previousCount = actionLog.length;
      await action(walk);
      if (actionLog.length === previousCount) {
        return;
      }
      await device.advanceClocks(drawItem(walk.random, PAUSES_MS));
      const screenIds = listVisibleScreenIds();
      expect(consoleMessages).toEqual([]);
      expect(screenIds).toHaveLength(1);
      expect(SCREEN_TEST_IDS).toContain(screenIds[0]);
      visitedScreenIds.add(screenIds[0]);
    }

    try {
      await device.launchApp();
      while (actionLog.length < ACTION_COUNT) {
        await runAction(drawItem(walk.random, ACTIONS));
      }
      await runAction(system.restartApp);
    } catch (error) {
      const lastActions = actionLog.slice(-PRINTED_ACTION_COUNT).join('\n');
      throw new Error(
        `WALK_SEED=${SEED} failed at action ${actionLog.length}. Last actions:\n${lastActions}`,
        { cause: error },
      );
    }
    expect(visitedScreenIds).toEqual(new Set(SCREEN_TEST_IDS));
  },
  TIMEOUT_MS,
);
