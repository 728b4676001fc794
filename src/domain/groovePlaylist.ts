import { DRUM_KIT_SIZE, DRUM_SOUNDS, DRUM_VOICES } from './drumKit';
import {
  getStepSeconds,
  STEPS_PER_BAR,
  type Dynamic,
  type Groove,
  type Hit,
} from './groove';
import type { KeyEvent } from './keyEvent';
import { getKeyPan } from './keyFeel';
import { drawItem, type RandomSource } from './random';

/** Each groove plays for `BARS_PER_GROOVE` bars, and the list repeats without end. */
export type Playlist = readonly Groove[];

export const BARS_PER_GROOVE = 32;

export interface PlaylistPosition {
  groove: Groove;
  /** Counted from the start of this groove. */
  barIndex: number;
  /** Counted from the start of the bar. */
  stepIndex: number;
}

/** One groove's turn in a playlist, in played time. */
interface Section {
  groove: Groove;
  startSeconds: number;
}

const STEPS_PER_GROOVE = BARS_PER_GROOVE * STEPS_PER_BAR;
const DYNAMIC_GAINS: Record<Dynamic, number> = {
  ghost: 0.3,
  normal: 0.65,
  accent: 1,
};
const OPENING_BPM = 110;
const CANDIDATE_COUNT = 16;

/** Orders all `grooves` at random, drawing each from those nearest in tempo to the previous one. */
export function createAutoMix(
  random: RandomSource,
  grooves: readonly Groove[],
): Playlist {
  const playlist: Groove[] = [];
  while (playlist.length < grooves.length) {
    const previousBpm = playlist.at(-1)?.bpm ?? OPENING_BPM;
    const getTempoChange = ({ bpm }: Groove): number =>
      Math.abs(bpm - previousBpm);
    const candidates = grooves
      .filter(groove => !playlist.includes(groove))
      .sort((left, right) => getTempoChange(left) - getTempoChange(right))
      .slice(0, CANDIDATE_COUNT);
    playlist.push(drawItem(random, candidates));
  }
  return playlist;
}

/** Returns the same cycle of grooves, starting with the one after `groove`. */
export function rotatePlaylist(playlist: Playlist, groove: Groove): Playlist {
  const nextIndex = playlist.indexOf(groove) + 1;
  return [...playlist.slice(nextIndex), ...playlist.slice(0, nextIndex)];
}

function* generateSections(playlist: Playlist): Generator<Section> {
  let startSeconds = 0;
  while (playlist.length > 0) {
    for (const groove of playlist) {
      yield { groove, startSeconds };
      startSeconds += STEPS_PER_GROOVE * getStepSeconds(groove);
    }
  }
}

export function getPlaylistPosition(
  playlist: Playlist,
  playedSeconds: number,
): PlaylistPosition {
  for (const { groove, startSeconds } of generateSections(playlist)) {
    const stepCount = Math.floor(
      Math.max(playedSeconds - startSeconds, 0) / getStepSeconds(groove),
    );
    if (stepCount < STEPS_PER_GROOVE) {
      return {
        groove,
        barIndex: Math.floor(stepCount / STEPS_PER_BAR),
        stepIndex: stepCount % STEPS_PER_BAR,
      };
    }
  }
  throw new RangeError('getPlaylistPosition: playlist is empty');
}

function createPress({ voice, dynamic }: Hit, timeSeconds: number): KeyEvent {
  const { bankId, gain } = DRUM_SOUNDS[voice];
  const keyIndex = DRUM_VOICES.indexOf(voice);
  return {
    timeSeconds,
    keyIndex,
    bankId,
    direction: 'press',
    gain: gain * DYNAMIC_GAINS[dynamic],
    pan: getKeyPan(DRUM_KIT_SIZE, keyIndex),
  };
}

/** Yields a press on the grid for every hit, and its release half a step later, without end. */
export function* generatePlaylistEvents(
  playlist: Playlist,
): Generator<KeyEvent> {
  for (const { groove, startSeconds } of generateSections(playlist)) {
    const stepSeconds = getStepSeconds(groove);
    for (let stepCount = 0; stepCount < STEPS_PER_GROOVE; stepCount += 1) {
      const pressSeconds = startSeconds + stepCount * stepSeconds;
      const hits = groove.steps[stepCount % STEPS_PER_BAR] ?? [];
      const presses = hits.map(hit => createPress(hit, pressSeconds));
      yield* presses;
      // Releases are silent: they fall between the steps, where a sound would blur the rhythm.
      yield* presses.map((press): KeyEvent => ({
        ...press,
        timeSeconds: pressSeconds + stepSeconds / 2,
        direction: 'release',
        gain: 0,
      }));
    }
  }
}
