import type { GrooveDefinition } from '../../domain/groove';

export const HIP_HOP_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Boom Bap',
    bpm: 90,
    tracks: [
      'hat    X.x. X.x. X.x. X.xo',
      'snare  .... X... .... X..o',
      'kick   X..o ...x .xX. ....',
    ],
  },
  {
    name: 'Old School',
    bpm: 104,
    tracks: [
      'hat    x.xx x.x. x.xx x.x.',
      'snare  .... X... .... X...',
      'kick   X... ..xx ..x. .x..',
    ],
  },
  {
    name: 'Lo-Fi Study',
    bpm: 76,
    tracks: [
      'hat    x.o. x.oo x.o. x.o.',
      'rim    .... X... .o.. X...',
      'kick   X..o .... ..x. ...o',
    ],
  },
  {
    name: 'G-Funk',
    bpm: 94,
    tracks: [
      'shaker xoXo xoXo xoXo xoXo',
      'snare  .... X... .... X...',
      'kick   X..x ..x. x.x. ...x',
    ],
  },
  {
    name: 'Trap',
    bpm: 72,
    // Counted in half time, so that the hats run in sixteenths.
    tracks: [
      'hat    Xxxx Xxxx Xxxx Xx.x',
      'cymbal .... .... .... ..x.',
      'snare  .... X... .... X..o',
      'kick   X... ...X .X.. ..x.',
    ],
  },
  {
    name: 'Drill',
    bpm: 142,
    tracks: [
      'hat    X..x ..x. X..x ..x.',
      'snare  .... .... X... ....',
      'rim    .... .... .... .x..',
      'kick   X... .... ...x ..x.',
    ],
  },
  {
    name: 'Trip-Hop',
    bpm: 82,
    tracks: [
      'cymbal x.o. x.o. x.o. x.o.',
      'snare  .... X..o .o.. X...',
      'kick   X.x. .... ..xx ....',
    ],
  },
  {
    name: 'Miami Bass',
    bpm: 130,
    tracks: [
      'hat    x.xx x.xx x.xx x.xx',
      'snare  .... X... .... X...',
      'bell   ...x .... ...x ..x.',
      'kick   X... ..X. ..X. .x..',
    ],
  },
];
