import {
  identifyBank,
  openLab,
  pickSides,
  winGuessRounds,
} from './support/labSteps';
import { expect, test } from './support/test';

test('Compare plays a different switch on each of three keys', async ({
  app,
}) => {
  await openLab(app, 'compare');
  await app.tapElement('lab-slot-count-option-3');
  const bankIds = ['soft_red', 'slim_blue', 'office_dome'];
  for (const [slotIndex, bankId] of bankIds.entries()) {
    await app.tapElement(`lab-slot-option-${slotIndex}`);
    await app.tapElement(`lab-switch-option-${bankId}`);
  }

  for (const [slotIndex, bankId] of bankIds.entries()) {
    expect(await identifyBank(app, `lab-slot-${slotIndex}`)).toBe(bankId);
  }
});

test('Guess widens from four choices to six and then nine', async ({ app }) => {
  await openLab(app, 'guess');
  const choices = app.getElement(/^lab-choice-option-/);
  await expect(choices).toHaveCount(4);

  await winGuessRounds(app, 3);
  await expect(choices).toHaveCount(6);

  await winGuessRounds(app, 3);
  await expect(choices).toHaveCount(9);
});

test('the winner of eight A/B rounds sounds on the board after Apply', async ({
  app,
  page,
}) => {
  await openLab(app, 'ab');
  await pickSides(app, 'aaaaaaa');
  const winnerId = await identifyBank(app, 'lab-b');
  await pickSides(app, 'b');
  await app.tapElement('lab-apply-button');
  await app.tapElement('lab-open-board-button');
  await app.getElement('board-key-0').waitFor();
  await page.reload();

  expect(await identifyBank(app, 'board')).toBe(winnerId);
});
