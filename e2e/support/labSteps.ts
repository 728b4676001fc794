import type { LaunchOptions } from '../../dev/preview/automation';
import type { AppDriver } from './appDriver';
import { installAudioProbe, listStartedSamples } from './audioProbe';
import { expect } from './test';

export async function openLab(
  app: AppDriver,
  mode: 'compare' | 'guess' | 'ab',
  options?: LaunchOptions,
) {
  await installAudioProbe(app.page);
  await app.launch('/lab', options);
  await app.tapElement(`lab-mode-option-${mode}`);
}

/** Presses the key of the keyboard `testArea` and returns the bank that sounds. */
export async function identifyBank(app: AppDriver, testArea: string) {
  const { length } = await listStartedSamples(app.page);
  await app.tapKey(`${testArea}-key-0`);
  await expect
    .poll(async () => (await listStartedSamples(app.page)).length)
    .toBeGreaterThan(length);
  return (await listStartedSamples(app.page)).at(-1)?.bankId;
}

export async function answerCorrectly(app: AppDriver) {
  await app.tapElement(
    `lab-choice-option-${await identifyBank(app, 'lab-hidden')}`,
  );
  await app.tapElement('lab-answer-button');
}

export async function answerWrongly(app: AppDriver) {
  const hiddenBankId = await identifyBank(app, 'lab-hidden');
  await app
    .getElement(new RegExp(`^lab-choice-option-(?!${hiddenBankId}$)`))
    .first()
    .tap();
  await app.tapElement('lab-answer-button');
}

export async function winGuessRounds(app: AppDriver, roundCount: number) {
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    await answerCorrectly(app);
    await app.tapElement('lab-next-round-button');
  }
}

/** `sides` has one letter, `a` or `b`, per round. */
export async function pickSides(app: AppDriver, sides: string) {
  for (const side of sides) {
    await app.tapElement(`lab-pick-${side}-button`);
  }
}
