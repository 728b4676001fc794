import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { Playback } from '../../audio/playback';
import { GROOVES } from '../../data/grooves';
import { DRUM_BANK_IDS } from '../../domain/drumKit';
import type { Groove } from '../../domain/groove';
import {
  createAutoMix,
  generatePlaylistEvents,
  getPlaylistPosition,
  rotatePlaylist,
  type Playlist,
} from '../../domain/groovePlaylist';
import { useRuntime } from '../../hooks/useRuntime';

export type GrooveSelection = Groove | 'autoMix';

interface PlayerState {
  selection: GrooveSelection;
  playlist: Playlist;
  playback: Playback;
}

export interface GroovePlayer extends PlayerState {
  /** Starts `selection` from its first step, or resumes it if it is already selected. */
  playSelection(selection: GrooveSelection): void;
  /** Starts the playlist's next groove. */
  skipGroove(): void;
}

/** Starts auto mix on mount, and returns null until then. */
export function useGroovePlayer(): GroovePlayer | null {
  const { scheduler, services } = useRuntime();
  const [state, setState] = useState<PlayerState | null>(null);

  function startPlaylist(selection: GrooveSelection, playlist: Playlist): void {
    const playback = scheduler.startPlayback({
      events: generatePlaylistEvents(playlist),
      bankIds: DRUM_BANK_IDS,
    });
    setState({ selection, playlist, playback });
  }

  function startSelection(selection: GrooveSelection): void {
    startPlaylist(
      selection,
      selection === 'autoMix'
        ? createAutoMix(services.random, GROOVES)
        : [selection],
    );
  }

  const startAutoMix = useEffectEvent(() => startSelection('autoMix'));
  useLayoutEffect(() => startAutoMix(), []);
  useLayoutEffect(() => state?.playback.stop, [state]);
  // The screen stays mounted during its closing transition, which must be silent.
  useFocusEffect(useCallback(() => state?.playback.pause, [state]));

  if (!state) {
    return null;
  }
  const { selection, playlist, playback } = state;

  function playSelection(nextSelection: GrooveSelection): void {
    if (nextSelection === selection) {
      playback.resume();
    } else {
      startSelection(nextSelection);
    }
  }

  function skipGroove(): void {
    const playedSeconds = playback.getPlayedSeconds();
    const { groove } = getPlaylistPosition(playlist, playedSeconds);
    startPlaylist(selection, rotatePlaylist(playlist, groove));
  }

  return { ...state, playSelection, skipGroove };
}
