import type { Side } from '../domain/tournament';
import { formatQuantity } from './format';

export const labStrings = {
  modeLabel: 'Mode',
  modes: { compare: 'Compare', guess: 'Guess', ab: 'A/B' },
  muted: 'Thocket’s volume is off.',
  unmute: 'Turn up',
  formatKeyLabel: (switchName: string): string => `Play ${switchName}`,
  directions: { press: 'Press', release: 'Release' },
};

export const compareStrings = {
  slotCountLabel: 'Number of switches',
  formatSlotCount: (count: number): string =>
    formatQuantity(count, 'switch', 'switches'),
  slotsLabel: 'Key to change',
  formatSlotLabel: (slotNumber: number, switchName: string): string =>
    `Key ${slotNumber}, ${switchName}`,
  formatPickerTitle: (slotNumber: number): string =>
    `Switch for key ${slotNumber}`,
};

export const guessStrings = {
  hiddenKeyLabel: 'Play the hidden switch',
  question: 'Which switch is this?',
  hint: 'Tap the key to replay.',
  choicesLabel: 'Choices',
  selectFirst: 'Tap a choice to hear it',
  formatSubmit: (switchName: string): string => `It’s ${switchName}`,
  correct: 'Spot on!',
  wrong: 'Not quite',
  formatReveal: (switchName: string): string => `It was ${switchName}.`,
  formatChoiceLabel: {
    correct: (switchName: string): string => `${switchName}, correct answer`,
    wrong: (switchName: string): string => `${switchName}, wrong answer`,
  },
  nextRound: 'Next round',
  formatProgress: (remainingCount: number, choiceCount: number): string =>
    remainingCount > 0
      ? `${remainingCount} more for ${choiceCount} choices`
      : `${choiceCount} choices unlocked!`,
  formatTopStreak: (streak: number): string => `Top level · ${streak} in a row`,
};

export const tournamentStrings = {
  formatRound: (roundNumber: number, roundCount: number): string =>
    `Round ${roundNumber} of ${roundCount}`,
  hint: 'Tap both keys. Which sounds better?',
  formatPick: (side: Side): string => `Pick ${side.toUpperCase()}`,
  formatRoundWinner: (roundNumber: number, switchName: string): string =>
    `Round ${roundNumber}: ${switchName}`,
  formatSideName: (side: Side, switchName: string): string =>
    `${side.toUpperCase()} · ${switchName}`,
  finish: 'Finish',
  formatWinnerCaption: (winCount: number, roundCount: number): string =>
    `Your favourite · won ${winCount} of ${formatQuantity(roundCount, 'round')}`,
  formatCurrentSwitch: (switchName: string): string =>
    `Currently uses ${switchName}`,
  formatApplied: (switchName: string): string =>
    `Uses your favourite, ${switchName}`,
  copyHint: 'Apply saves your own copy.',
  apply: 'Apply',
  openBoard: 'Try it out',
  restart: 'Start over',
};
