export interface HouseAd {
  title: string;
  message: string;
  /** The catalog design that illustrates the ad. */
  designId: string;
  path: string;
}

/** In rotation order. Each ad opens a mode, or a design that is unlocked from the start. */
export const HOUSE_ADS: readonly HouseAd[] = [
  {
    title: 'Night Drive',
    message: 'Clear caps, rainbow light',
    designId: 'night_drive',
    path: '/board/night_drive',
  },
  {
    title: 'Unwind to typing',
    message: 'Five calm minutes of keys',
    designId: 'matcha_latte',
    path: '/session',
  },
  {
    title: 'Peach Jelly',
    message: 'Four soft, squishy keys',
    designId: 'peach_jelly',
    path: '/board/peach_jelly',
  },
  {
    title: 'Keys with a beat',
    message: 'Tap along to 73 grooves',
    designId: 'midnight_oil',
    path: '/play',
  },
  {
    title: 'Guess the switch',
    message: 'Test your ears in the Lab',
    designId: 'terminal_84',
    path: '/lab',
  },
  {
    title: 'Make it yours',
    message: 'Design a board in Studio',
    designId: 'lavender_haze',
    path: '/studio',
  },
  {
    title: 'Quick fingers?',
    message: 'Chase lit keys for 30 s',
    designId: 'brass_works',
    path: '/game',
  },
  {
    title: 'Escape the ads',
    message: 'Subscribe in Settings',
    designId: 'big_escape',
    path: '/settings',
  },
];
