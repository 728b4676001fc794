import type { Playback } from '../../audio/playback';
import { getSoundBank } from '../../data/soundBanks';
import { toDateKey } from '../../domain/calendar';
import { createLocalId } from '../../domain/random';
import type { Session } from '../../domain/records';
import type { SessionMinutes } from '../../domain/settings';
import type { BankId } from '../../domain/soundBank';
import { sessionStrings } from '../../localization/session';
import type { Runtime } from '../../runtime/createRuntime';
import { generateTypingEvents, type TypingEvent } from './typingEvents';

export interface SessionChoice {
  bankId: BankId;
  minutes: SessionMinutes;
}

export interface TypingSession {
  choice: SessionChoice;
  playback: Playback<TypingEvent>;
  /** Returns null until one whole minute has been played. */
  getRecord(): Session | null;
}

const FADE_OUT_SECONDS = 10;

/** Starts typing, and saves each whole minute as it is played, so that a killed app keeps it. */
export function startTypingSession(
  { scheduler, sessions, services: { clock, random } }: Runtime,
  choice: SessionChoice,
): TypingSession {
  const startDate = clock.getDate();
  const id = createLocalId(random, startDate);
  const playback = scheduler.startPlayback({
    events: generateTypingEvents(random, choice.bankId),
    bankIds: [choice.bankId],
    durationSeconds: choice.minutes * 60,
    fadeOutSeconds: FADE_OUT_SECONDS,
    backgroundNotification: {
      title: sessionStrings.notificationTitle,
      subtitle: getSoundBank(choice.bankId).switchName,
    },
  });
  let record: Session | null = null;

  function savePlayedMinutes(): void {
    const minutes = Math.floor(playback.getPlayedSeconds() / 60);
    if (minutes > (record?.minutes ?? 0)) {
      record = {
        id,
        startedAt: startDate.toISOString(),
        date: toDateKey(clock.getDate()),
        minutes,
        completed: minutes === choice.minutes,
      };
      sessions.put(record);
    }
  }

  playback.subscribeToProgress(savePlayedMinutes);
  playback.subscribeToStatus(savePlayedMinutes);
  return { choice, playback, getRecord: () => record };
}
