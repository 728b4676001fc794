/** A route of the app's navigator. */
export type AdDestination =
  | { name: 'Board'; params: { designId: string } }
  | {
      name: 'Session' | 'Play' | 'Lab' | 'Studio' | 'Game';
      params?: undefined;
    };

export interface HouseAd {
  title: string;
  message: string;
  /** The catalog design that illustrates the ad. */
  designId: string;
  destination: AdDestination;
}

/** In rotation order. Each ad opens a mode, or a design that is unlocked from the start. */
export const HOUSE_ADS: readonly HouseAd[] = [
  {
    title: 'Night Drive',
    message: 'Clear caps, rainbow light',
    designId: 'night_drive',
    destination: { name: 'Board', params: { designId: 'night_drive' } },
  },
  {
    title: 'Unwind to typing',
    message: 'Five calm minutes of keys',
    designId: 'matcha_latte',
    destination: { name: 'Session' },
  },
  {
    title: 'Peach Jelly',
    message: 'Four soft, squishy keys',
    designId: 'peach_jelly',
    destination: { name: 'Board', params: { designId: 'peach_jelly' } },
  },
  {
    title: 'Keys with a beat',
    message: 'Tap along to 73 grooves',
    designId: 'midnight_oil',
    destination: { name: 'Play' },
  },
  {
    title: 'Guess the switch',
    message: 'Test your ears in the Lab',
    designId: 'terminal_84',
    destination: { name: 'Lab' },
  },
  {
    title: 'Make it yours',
    message: 'Design a board in Studio',
    designId: 'lavender_haze',
    destination: { name: 'Studio' },
  },
  {
    title: 'Quick fingers?',
    message: 'Chase lit keys for 30 s',
    designId: 'brass_works',
    destination: { name: 'Game' },
  },
  {
    title: 'Big Escape',
    message: 'One giant ceramic key',
    designId: 'big_escape',
    destination: { name: 'Board', params: { designId: 'big_escape' } },
  },
];
