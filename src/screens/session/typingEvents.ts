import {
  SESSION_DESIGN,
  SESSION_KEY_CHARACTERS,
} from '../../data/sessionDesign';
import { SESSION_SENTENCES } from '../../data/sessionSentences';
import type { KeyEvent } from '../../domain/keyEvent';
import { getKeyPan } from '../../domain/keyFeel';
import type { RandomSource } from '../../domain/random';
import type { BankId } from '../../domain/soundBank';
import { generateKeystrokes, type Keystroke } from '../../domain/typingRhythm';

export interface TypingEvent extends KeyEvent {
  keystroke: Keystroke;
}

/** Yields the presses and releases that type the session's sentences, without end. */
export function* generateTypingEvents(
  random: RandomSource,
  bankId: BankId,
): Generator<TypingEvent> {
  for (const keystroke of generateKeystrokes(random, SESSION_SENTENCES)) {
    const character = keystroke.sentence.charAt(keystroke.characterIndex);
    const keyIndex = SESSION_KEY_CHARACTERS.indexOf(character.toLowerCase());
    const key = {
      keystroke,
      keyIndex,
      bankId,
      gain: keystroke.force,
      pan: getKeyPan(SESSION_DESIGN.size, keyIndex),
    };
    yield { ...key, direction: 'press', timeSeconds: keystroke.pressSeconds };
    yield {
      ...key,
      direction: 'release',
      timeSeconds: keystroke.releaseSeconds,
    };
  }
}
