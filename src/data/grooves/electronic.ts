import type { GrooveDefinition } from '../../domain/groove';

export const ELECTRONIC_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Four on the Floor',
    bpm: 124,
    tracks: [
      'cymbal ..X. ..X. ..X. ..X.',
      'snare  .... x... .... x...',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Deep House',
    bpm: 120,
    tracks: [
      'shaker ooXo ooXo ooXo ooXo',
      'rim    .... X..o .x.. X...',
      'conga  ...x .... ..x. ...o',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Techno',
    bpm: 132,
    tracks: [
      'hat    xoXo xoXo xoXo xoXo',
      'rim    ...x ..x. .x.. ..x.',
      'tom    ..o. ...x ..o. .x..',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Psytrance',
    bpm: 144,
    // The tom plays the rolling bass line.
    tracks: [
      'cymbal ..x. ..x. ..x. ..x.',
      'tom    .oxx .oxx .oxx .oxx',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Electro',
    bpm: 126,
    tracks: [
      'hat    xoxo x.xo xoxo x.xo',
      'snare  .... X... .... X...',
      'bell   ..x. .... x..x ..x.',
      'kick   X... ..X. .... ....',
    ],
  },
  {
    name: 'Big Beat',
    bpm: 112,
    tracks: [
      'cymbal X.x. X.x. X.x. X.x.',
      'snare  .... X..x .x.. X.oo',
      'kick   X..x ..x. ..X. ....',
    ],
  },
  {
    name: 'Two-Step',
    bpm: 134,
    tracks: [
      'hat    ..xo ..x. ..xo ..xo',
      'snare  .... X... .... X...',
      'rim    .o.. ...x .... .o..',
      'kick   X... .... ..X. ....',
    ],
  },
  {
    name: 'Drum & Bass',
    bpm: 174,
    tracks: [
      'shaker xoXo xoXo xoXo xoXo',
      'snare  .... X..o .o.. X...',
      'kick   X... .... ..X. ....',
    ],
  },
  {
    name: 'Jungle',
    bpm: 164,
    tracks: [
      'bell   x.x. x.x. x.x. x.x.',
      'snare  .... X..x .x.. X..x',
      'kick   X.x. .... ..xx ....',
    ],
  },
  {
    name: 'Dubstep',
    bpm: 140,
    tracks: [
      'hat    ..xo ..x. ..x. .ox.',
      'snare  .... .... X... ....',
      'tom    .... .... .... x..o',
      'kick   X... .... .... ....',
    ],
  },
  {
    name: 'Jersey Club',
    bpm: 138,
    tracks: [
      'hat    ..x. ..x. ..x. ..x.',
      'rim    x..x ..x. .... x...',
      'kick   X... X... X..X ..X.',
    ],
  },
  {
    name: 'Footwork',
    bpm: 160,
    tracks: [
      'hat    x... x... x... x.xx',
      'snare  .... .... X... ....',
      'conga  .... .x.. .... .x.x',
      'kick   X..x ..x. X..x ..x.',
    ],
  },
];
