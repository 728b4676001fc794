/** Colours of the podium and avatar illustrations. They are the same in both themes. */
export const MEDAL_COLORS = {
  1: '#FFC531',
  2: '#D3DCEA',
  3: '#E8935A',
} as const;

export const BACKDROP_IMAGE = [
  'radial-gradient(circle at 50% 42%, rgba(255, 197, 49, 0.3), rgba(255, 197, 49, 0) 48%)',
  'linear-gradient(160deg, #1E3A9E, #2B1D73 60%, #451A6B)',
].join(', ');
/** The backdrop's mean colour, shown beneath the gradient. */
export const BACKDROP_COLOR = '#2B2480';

export const PEDESTAL_IMAGE =
  'linear-gradient(180deg, rgba(255, 255, 255, 0.2), rgba(255, 255, 255, 0.03))';
export const PEDESTAL_HIGHLIGHT = 'inset 0 2px 0 rgba(255, 255, 255, 0.35)';

export const AVATAR_COLORS = [
  '#FFB3C1',
  '#FFD08A',
  '#A8E6B8',
  '#9FD8F5',
  '#B8C0FF',
  '#DDB8F7',
  '#8FE3D8',
  '#FFB59A',
] as const;
