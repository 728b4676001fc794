import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Accent } from './colors';

export type IconName = MaterialDesignIconsIconName;

/** The icon tile that identifies each section wherever the app refers to it. */
export const SECTION_ICONS = {
  gallery: { icon: 'view-grid-outline', accent: 'blue' },
  studio: { icon: 'palette', accent: 'violet' },
  session: { icon: 'headphones', accent: 'green' },
  play: { icon: 'music-note', accent: 'pink' },
  lab: { icon: 'flask-outline', accent: 'cyan' },
  game: { icon: 'gamepad-variant', accent: 'amber' },
  records: { icon: 'chart-bar', accent: 'indigo' },
  ranking: { icon: 'trophy-outline', accent: 'red' },
} satisfies Record<string, { icon: IconName; accent: Accent }>;

/** Cap colour of the key that starts Refresh. */
export const REFRESH_KEY_COLOR = '#4FD6A3';
