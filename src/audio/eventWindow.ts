import type { KeyEvent } from '../domain/keyEvent';

/** How long an event stays available to visuals after its time. */
export const EVENT_RETENTION_SECONDS = 1;

export interface EventWindow<Event> {
  /** Returns the events with `fromSeconds <= timeSeconds < toSeconds`, reading the source as far as needed. */
  listEvents(fromSeconds: number, toSeconds: number): Event[];
  /** Frees the events that are more than `EVENT_RETENTION_SECONDS` before `playedSeconds`. */
  discardPlayedEvents(playedSeconds: number): void;
}

/** Buffers the part of a lazy, time-ordered and possibly endless `source` that is near the played time. */
export function createEventWindow<Event extends KeyEvent>(
  source: Iterable<Event>,
): EventWindow<Event> {
  const iterator = source[Symbol.iterator]();
  let events: Event[] = [];
  let lastReadSeconds = -Infinity;

  function readUntil(timeSeconds: number): void {
    while (lastReadSeconds < timeSeconds) {
      const result = iterator.next();
      if (result.done) {
        lastReadSeconds = Infinity;
      } else {
        events.push(result.value);
        lastReadSeconds = result.value.timeSeconds;
      }
    }
  }

  return {
    listEvents: (fromSeconds, toSeconds) => {
      readUntil(toSeconds);
      return events.filter(
        ({ timeSeconds }) =>
          timeSeconds >= fromSeconds && timeSeconds < toSeconds,
      );
    },
    discardPlayedEvents: playedSeconds => {
      const oldestSeconds = playedSeconds - EVENT_RETENTION_SECONDS;
      events = events.filter(({ timeSeconds }) => timeSeconds >= oldestSeconds);
    },
  };
}
