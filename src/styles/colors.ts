export type ColorScheme = 'light' | 'dark';

export type Accent =
  | 'blue'
  | 'violet'
  | 'green'
  | 'pink'
  | 'cyan'
  | 'amber'
  | 'indigo'
  | 'red'
  | 'slate';

export interface Colors {
  background: string;
  card: string;
  fill: string;
  border: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  /** Background of a selected or highlighted row. */
  primaryFill: string;
  danger: string;
  dangerFill: string;
  success: string;
  successFill: string;
  warning: string;
  warningFill: string;
  /** Dims the screen behind a dialog. */
  scrim: string;
  /** Background of a control over a scene or photo of this scheme's tone. */
  overlay: string;
  /** For icons and graphics, not for text. */
  accents: Record<Accent, string>;
}

export const COLORS: Record<ColorScheme, Colors> = {
  light: {
    background: '#EFF6FF',
    card: '#FFFFFF',
    fill: '#F1F5F9',
    border: '#DDE4EE',
    text: '#111827',
    secondaryText: '#5B6474',
    primary: '#2563EB',
    onPrimary: '#FFFFFF',
    primaryFill: '#EEF4FF',
    danger: '#B91C1C',
    dangerFill: '#FEE2E2',
    success: '#046C4E',
    successFill: '#D9F7E8',
    warning: '#8A4B08',
    warningFill: '#FEF1CF',
    scrim: 'rgba(11, 16, 32, 0.5)',
    overlay: 'rgba(255, 255, 255, 0.88)',
    accents: {
      blue: '#2563EB',
      violet: '#7C4DF0',
      green: '#059669',
      pink: '#E0378C',
      cyan: '#0891B2',
      amber: '#DB8106',
      indigo: '#5558E6',
      red: '#E53E3E',
      slate: '#5B6474',
    },
  },
  dark: {
    background: '#0B1020',
    card: '#171E33',
    fill: '#232C47',
    border: '#303B5C',
    text: '#F1F5F9',
    secondaryText: '#9AA6BD',
    primary: '#7AA7FF',
    onPrimary: '#0B1020',
    primaryFill: '#1F2D52',
    danger: '#FF9A9A',
    dangerFill: '#3F1F2E',
    success: '#5EE0A8',
    successFill: '#14372F',
    warning: '#FBCB6B',
    warningFill: '#3A2F1C',
    scrim: 'rgba(0, 0, 0, 0.65)',
    overlay: 'rgba(28, 34, 58, 0.72)',
    accents: {
      blue: '#6C9DFF',
      violet: '#A78BFA',
      green: '#34D399',
      pink: '#F472B6',
      cyan: '#22D3EE',
      amber: '#FBBF24',
      indigo: '#8C94FA',
      red: '#F87171',
      slate: '#9AA6BD',
    },
  },
};
