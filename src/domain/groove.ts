import { DRUM_VOICES, type DrumVoice } from './drumKit';

export const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;

export type Dynamic = 'ghost' | 'normal' | 'accent';

export interface Hit {
  voice: DrumVoice;
  dynamic: Dynamic;
}

export interface Groove {
  /** Unique among the grooves. */
  name: string;
  bpm: number;
  /** The hits on each of the bar's `STEPS_PER_BAR` equal steps. */
  steps: readonly (readonly Hit[])[];
}

/** The authoring form of a groove. */
export interface GrooveDefinition extends Omit<Groove, 'steps'> {
  /** One line per voice: its name, then four beats of `X` (accent), `x` (normal), `o` (ghost) or `.` (rest). */
  tracks: readonly string[];
}

const DYNAMICS_BY_SYMBOL: Record<string, Dynamic> = {
  X: 'accent',
  x: 'normal',
  o: 'ghost',
};
const TRACK_FORMAT = /^\w+ +[Xxo.]{4}( [Xxo.]{4}){3}$/;

function parseTrack(track: string): { voice: DrumVoice; symbols: string } {
  const [voiceName, ...beats] = track.split(/ +/);
  const voice = DRUM_VOICES.find(name => name === voiceName);
  if (voice === undefined || !TRACK_FORMAT.test(track)) {
    throw new SyntaxError(
      `track "${track}": expected a name from DRUM_VOICES and four groups of four steps`,
    );
  }
  return { voice, symbols: beats.join('') };
}

/** Expands the authoring form. Throws on a malformed track. */
export function parseGroove({ name, bpm, tracks }: GrooveDefinition): Groove {
  const parsedTracks = tracks.map(parseTrack);
  const steps = Array.from({ length: STEPS_PER_BAR }, (_, stepIndex) =>
    parsedTracks.flatMap(({ voice, symbols }) => {
      const dynamic = DYNAMICS_BY_SYMBOL[symbols.charAt(stepIndex)];
      return dynamic ? [{ voice, dynamic }] : [];
    }),
  );
  return { name, bpm, steps };
}

export function getStepSeconds({ bpm }: Groove): number {
  return 60 / bpm / STEPS_PER_BEAT;
}
