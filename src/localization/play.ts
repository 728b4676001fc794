export const playStrings = {
  autoMix: 'Auto mix',
  formatAutoMixCaption: (barCount: number): string =>
    `A new groove every ${barCount} bars`,
  formatTempo: (bpm: number): string => `${bpm} BPM`,
  formatBar: (barNumber: number, barCount: number): string =>
    `Bar ${barNumber} of ${barCount}`,
  tapAlong: 'Tap along',
  starting: 'Starting…',
  paused: 'Paused',
  pause: 'Pause',
  play: 'Play',
  nextGroove: 'Next groove',
  enterFocus: 'Focus mode',
  exitFocus: 'Exit focus',
  grooveListLabel: 'Grooves',
  genreFilterLabel: 'Style',
  allGenres: 'All',
};
