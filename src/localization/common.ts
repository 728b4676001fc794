import { formatCount, formatQuantity } from './format';

export const commonStrings = {
  appName: 'Thocket',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  loading: 'Loading',
  retry: 'Try again',
  linkFailed: 'Couldn’t open the link. Check that a browser is installed.',
  storageFull: 'Couldn’t save. Free up some space on your phone and try again.',
  crashTitle: 'Something went wrong',
  crashMessage:
    'Your designs and records are safe. Try again to get back to tapping.',
  formatUnlock: (taps: number, designCount: number): string =>
    `${formatCount(taps)} taps! You unlocked ${formatQuantity(designCount, 'new design')} in the Gallery.`,
};

export const sectionTitles = {
  gallery: 'Gallery',
  studio: 'Studio',
  session: 'Session',
  play: 'Play',
  lab: 'Sound Lab',
  game: 'Game',
  records: 'Records',
  ranking: 'Ranking',
  refresh: 'Refresh',
  settings: 'Settings',
};
