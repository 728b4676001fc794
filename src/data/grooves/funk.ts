import type { GrooveDefinition } from '../../domain/groove';

export const FUNK_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Motown Stomp',
    bpm: 126,
    tracks: [
      'shaker x.x. Xoxo x.x. Xoxo',
      'snare  X... X... X... X...',
      'kick   X... ..x. ..x. ..x.',
    ],
  },
  {
    name: 'Ghost Note Funk',
    bpm: 100,
    tracks: [
      'hat    xoxo xox. xoxo x.xo',
      'cymbal .... ...x .... .x..',
      'snare  .... X..o .o.o X..o',
      'kick   X.x. ..x. ..x. .x..',
    ],
  },
  {
    name: 'On the One',
    bpm: 106,
    tracks: [
      'hat    ..x. x.x. x.x. x.xo',
      'cymbal X... .... .... ....',
      'snare  .... X... .o.. X...',
      'kick   X... ...o ..ox ....',
    ],
  },
  {
    name: 'Linear Funk',
    bpm: 96,
    // No two voices sound together.
    tracks: [
      'hat    .xo. .xo. .x.o .x..',
      'cymbal .... .... .... ...x',
      'snare  .... X..o .... X...',
      'kick   X..x .... x.x. ..x.',
    ],
  },
  {
    name: 'Second Line',
    bpm: 92,
    tracks: [
      'cymbal .... .... .... X...',
      'snare  Xo.X o.Xo o.Xo Xoxx',
      'kick   X... ..x. x... X..x',
    ],
  },
  {
    name: 'Disco',
    bpm: 120,
    tracks: [
      'hat    xo.o xo.o xo.o xo.o',
      'cymbal ..X. ..X. ..X. ..X.',
      'snare  .... X... .... X...',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Boogaloo',
    bpm: 130,
    tracks: [
      'bell   X... x... X... x...',
      'snare  .... X..o .o.. ..X.',
      'kick   X... .... x.x. ....',
    ],
  },
  {
    name: 'Memphis Soul',
    bpm: 98,
    tracks: [
      'hat    X.o. X.o. X.o. X...',
      'cymbal .... .... .... ..x.',
      'snare  .... X... .... X...',
      'tom    .... x... .... x...',
      'kick   X... ...x X.x. ..x.',
    ],
  },
  {
    name: 'Gospel Shout',
    bpm: 150,
    tracks: [
      'shaker xoXo xoXo xoXo xoXo',
      'snare  ..X. ..X. ..X. .oX.',
      'kick   X... X... X... X..x',
    ],
  },
];
