import type { GrooveDefinition } from '../../domain/groove';

export const CARIBBEAN_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'One Drop',
    bpm: 74,
    // Two bars. The kick and the rim drop on the third beat of each, and the bell plays the skank.
    tracks: [
      'hat    xoxo xoxo xoxo xoxx',
      'bell   ..x. ..x. ..x. ..x.',
      'rim    .... X... .... X...',
      'kick   .... X... .... X...',
    ],
  },
  {
    name: 'Steppers',
    bpm: 142,
    tracks: [
      'hat    x.o. X.x. x.o. X.x.',
      'rim    .... .... X... ..o.',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Ska',
    bpm: 122,
    tracks: [
      'hat    o.X. o.X. o.X. o...',
      'cymbal .... .... .... ..X.',
      'rim    .... X... .... X..o',
      'kick   .... X... .... X...',
    ],
  },
  {
    name: 'Dancehall',
    bpm: 102,
    tracks: [
      'hat    x... x.o. x... x.oo',
      'snare  .... ..X. .... ..X.',
      'kick   X..X .... X..X ....',
    ],
  },
  {
    name: 'Reggaeton',
    bpm: 94,
    tracks: [
      'hat    x.o. x.o. x.o. x.o.',
      'snare  ...X ..X. ...X ..X.',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Soca',
    bpm: 156,
    tracks: [
      'cymbal ..x. ..x. ..x. ..x.',
      'snare  ...X ..X. ...X ..X.',
      'bell   x.xx x.xx x.xx x.xx',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Zouk',
    bpm: 114,
    // The rim plays the tibwa pattern, a cinquillo.
    tracks: [
      'shaker xooo xooo xooo xooo',
      'rim    X.xX .xX. X.xX .xX.',
      'kick   X... x... X... x...',
    ],
  },
];
