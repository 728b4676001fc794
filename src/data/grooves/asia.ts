import type { GrooveDefinition } from '../../domain/groove';

/** In the Arabic and Turkish rhythms, the kick plays dum, the rim tek and the conga the fill strokes. */
export const ASIA_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Maqsum',
    bpm: 116,
    tracks: [
      'shaker x... x... x... x...',
      'rim    ..X. ..X. .... X...',
      'conga  .... oo.. ..oo ..oo',
      'kick   X... .... X... ....',
    ],
  },
  {
    name: 'Baladi',
    bpm: 100,
    tracks: [
      'bell   x... x.xx x... x.xx',
      'rim    .... ..X. .... X...',
      'conga  .... xo.. ..xo ..xo',
      'kick   X.X. .... X... ....',
    ],
  },
  {
    name: 'Saidi',
    bpm: 110,
    tracks: [
      'shaker x.xx x.xx x.xx x.xx',
      'rim    ..X. .... .... X...',
      'conga  .... o... ..oo ..oo',
      'kick   X... ..X. X... ....',
    ],
  },
  {
    name: 'Malfuf',
    bpm: 122,
    tracks: [
      'rim    ...X ..X. ...X ..X.',
      'conga  .oo. oo.o .oo. oo.o',
      'kick   X... .... X... ....',
    ],
  },
  {
    name: 'Chiftetelli',
    bpm: 64,
    // One bar of 8/4, in eighths.
    tracks: [
      'bell   x... .... x... ....',
      'rim    ...X ..X. .... X...',
      'conga  ..o. .o.o .o.o ....',
      'kick   X... .... X.X. ....',
    ],
  },
  {
    name: 'Keherwa',
    bpm: 132,
    // Dha Ge Na Ti Na Ka Dhi Na, in eighths. The kick is the bayan.
    tracks: [
      'rim    X... x... X... ..x.',
      'conga  .... ..o. ..o. X...',
      'kick   X.x. .... .... x...',
    ],
  },
  {
    name: 'Teental',
    bpm: 60,
    // One matra per step. The bayan, on the kick, rests from the tenth matra to the thirteenth.
    tracks: [
      'rim    X..x x..x x..x x..x',
      'conga  .xx. .xx. .oo. .xx.',
      'kick   Xoox xoox x... .oox',
    ],
  },
];
