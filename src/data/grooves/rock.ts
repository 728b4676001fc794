import type { GrooveDefinition } from '../../domain/groove';

export const ROCK_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Straight Eights',
    bpm: 116,
    tracks: [
      'hat    X.x. X.x. X.x. X.x.',
      'snare  .... X... .... X...',
      'kick   X... .... X.x. ....',
    ],
  },
  {
    name: 'Slow Ballad',
    bpm: 66,
    tracks: [
      'hat    X.x. X.xo X.x. X.xo',
      'rim    .... X... .... X...',
      'tom    .... .... .... ..oo',
      'kick   X... ...o X... ....',
    ],
  },
  {
    name: 'Half-Time Rock',
    bpm: 140,
    tracks: [
      'cymbal X... x... X... x...',
      'snare  .... .... X... ....',
      'tom    .... .... .... x.x.',
      'kick   X..x ..x. .... ....',
    ],
  },
  {
    name: 'Motorik',
    bpm: 138,
    tracks: [
      'hat    x.x. x.x. x.x. x.x.',
      'shaker .o.o .o.o .o.o .o.o',
      'snare  .... X... .... X...',
      'kick   X.x. ..x. X.x. ..x.',
    ],
  },
  {
    name: 'Surf Beat',
    bpm: 160,
    tracks: [
      'cymbal X.x. X.x. X.x. X.x.',
      'snare  .... X.x. .... X...',
      'tom    .... .... .... ..xx',
      'kick   X... .... X... ....',
    ],
  },
  {
    name: 'Bo Diddley',
    bpm: 104,
    // The tom accents are the 3-2 son clave.
    tracks: [
      'shaker x.xo x.xo x.xo x.xo',
      'tom    XooX ooXo ooXo Xooo',
      'kick   x... .... x... ....',
    ],
  },
  {
    name: 'Train Beat',
    bpm: 118,
    tracks: [
      'hat    ..x. ..x. ..x. ..x.',
      'snare  ooXo ooXo ooXo oxXo',
      'kick   X... x... X... x...',
    ],
  },
  {
    name: 'D-Beat',
    bpm: 180,
    tracks: [
      'cymbal X... x... X... x...',
      'snare  .... X... .... X...',
      'kick   X... ..X. ..x. ....',
    ],
  },
  {
    name: 'Girl Group',
    bpm: 128,
    tracks: [
      'shaker x.o. x.o. x.o. Xoxo',
      'snare  .... .... .... X...',
      'kick   X... ..X. X... ....',
    ],
  },
  {
    name: 'Metal Gallop',
    bpm: 132,
    tracks: [
      'cymbal X... x... X... x...',
      'snare  .... X... .... X...',
      'kick   X.xx X.xx X.xx X.xx',
    ],
  },
];
