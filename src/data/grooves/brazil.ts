import type { GrooveDefinition } from '../../domain/groove';

export const BRAZIL_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Bossa Nova',
    bpm: 70,
    tracks: [
      'hat    xoxo xoxo xoxo xoxo',
      'rim    X..X ..X. ..X. .X..',
      'kick   X..o x..o X..o x..o',
    ],
  },
  {
    name: 'Samba',
    bpm: 102,
    // The rim plays the tamborim's teleco-teco, and the tom the surdo's second beat.
    tracks: [
      'shaker XooX XooX XooX XooX',
      'rim    X.x. x.xX .x.x .xX.',
      'tom    .... X... .... X...',
      'kick   x..o ...o x..o ...o',
    ],
  },
  {
    name: 'Partido Alto',
    bpm: 96,
    tracks: [
      'hat    xoox xoox xoox xoox',
      'snare  X.X. .X.X .... X.X.',
      'kick   .... .... .X.. ....',
    ],
  },
  {
    name: 'Baião',
    bpm: 108,
    // The hat and the cymbal are the muted and the open triangle.
    tracks: [
      'hat    xo.o xo.o xo.o xo.o',
      'cymbal ..X. ..X. ..X. ..X.',
      'rim    ..o. ..X. ..o. ..X.',
      'kick   x..X .... x..X ....',
    ],
  },
  {
    name: 'Ijexá',
    bpm: 92,
    // The bell and the rim are the agogô's high and low bells.
    tracks: [
      'shaker x.oo x.oo x.oo x.oo',
      'bell   XX.. .... X.X. ....',
      'rim    ...X .XX. .... X.X.',
      'conga  o... X.X. o... X.X.',
      'kick   x... .... x... ....',
    ],
  },
  {
    name: 'Funk Carioca',
    bpm: 130,
    tracks: [
      'snare  ...X ..X. ..X. X...',
      'conga  .... .... x... ..x.',
      'tom    .... x... .... .x..',
      'kick   X..x .... X.x. ....',
    ],
  },
];
