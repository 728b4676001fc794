import type { GrooveDefinition } from '../../domain/groove';

export const AFRICA_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Afrobeat',
    bpm: 110,
    tracks: [
      'hat    X.xx X.xx X.xx X.xx',
      'snare  .... .xo. ...x ..xo',
      'kick   XX.. .... X.x. ....',
    ],
  },
  {
    name: 'Highlife',
    bpm: 118,
    tracks: [
      'shaker Xoxo Xoxo Xoxo Xoxo',
      'bell   .X.X .X.. .X.X .X..',
      'conga  .... ..x. .... ..xx',
      'kick   X... x... X... x...',
    ],
  },
  {
    name: 'Gahu',
    bpm: 126,
    tracks: [
      'shaker X.x. X.x. X.x. X.x.',
      'bell   X..X ..X. ..X. ..X.',
      'conga  ..xx ..xx ..xx ..xx',
      'tom    X... .... X... ....',
    ],
  },
  {
    name: 'Soukous',
    bpm: 138,
    tracks: [
      'hat    XooX ooXo XooX ooXo',
      'snare  X..X ..X. ..XX ....',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Amapiano',
    bpm: 112,
    // The tom plays the log drum.
    tracks: [
      'shaker XoxX oxXo XoxX oxXo',
      'rim    ...x ..x. .... x...',
      'tom    .... ...X ..X. .XxX',
      'kick   x... x... x... x...',
    ],
  },
];
