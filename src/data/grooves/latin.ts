import type { GrooveDefinition } from '../../domain/groove';

export const LATIN_GROOVES: readonly GrooveDefinition[] = [
  {
    name: 'Son Clave',
    bpm: 104,
    // 3-2 son clave on the rim, over the anticipated bass.
    tracks: [
      'shaker x.oo x.oo x.oo x.oo',
      'rim    X..X ..X. ..X. X...',
      'kick   ...x ..X. ...x ..X.',
    ],
  },
  {
    name: 'Guaguancó',
    bpm: 108,
    // 3-2 rumba clave on the rim, and the palitos on the hat.
    tracks: [
      'hat    X.xx .x.x X.x. xx.x',
      'rim    X..X ...X ..X. X...',
      'conga  .... .... X..X ....',
      'tom    ...o ..X. ...o ..X.',
    ],
  },
  {
    name: 'Mambo',
    bpm: 98,
    // 2-3 son clave on the rim, with the timbale bell and the conga tumbao.
    tracks: [
      'bell   X.X. xxxx .xxx X.xx',
      'rim    ..X. X... X..X ..X.',
      'conga  ..o. ..XX ..o. ..XX',
      'kick   ...x ..x. ...x ..x.',
    ],
  },
  {
    name: 'Cha-Cha-Chá',
    bpm: 120,
    tracks: [
      'shaker X... x.x. X... x.x.',
      'bell   X... x... X... x...',
      'conga  .... x... .... X.X.',
      'kick   X... ..x. x... ....',
    ],
  },
  {
    name: 'Songo',
    bpm: 112,
    tracks: [
      'snare  ..X. .o.o .oX. .o.o',
      'bell   X... X... X... X...',
      'conga  .... .... .... ..x.',
      'kick   ...X ..X. ...X ..X.',
    ],
  },
  {
    name: 'Habanera',
    bpm: 68,
    tracks: [
      'shaker o.x. o.x. o.x. o.x.',
      'conga  .... x... .... x...',
      'tom    ...x ..x. ...x ..x.',
      'kick   X... .... X... ....',
    ],
  },
  {
    name: 'Cumbia',
    bpm: 90,
    // The conga is the llamador, on every offbeat.
    tracks: [
      'shaker X.xx X.xx X.xx X.xx',
      'rim    x.xx x.x. x.xx x.x.',
      'conga  ..X. ..X. ..X. ..X.',
      'kick   X... x.x. X... x.x.',
    ],
  },
  {
    name: 'Merengue',
    bpm: 136,
    // The tambora's roll leads into the downbeat.
    tracks: [
      'shaker X.xx X.xx X.xx X.xx',
      'rim    ...x ..x. ..x. ....',
      'tom    X... .... x... xxxx',
      'kick   X... X... X... X...',
    ],
  },
  {
    name: 'Bachata',
    bpm: 128,
    // The bongo's martillo opens on the low drum on the fourth beat.
    tracks: [
      'shaker X.x. X.xx X.x. X.xx',
      'conga  X.o. x.o. X.o. ..o.',
      'tom    .... .... .... X...',
      'kick   X... ..x. X... x...',
    ],
  },
];
