import type { Palette } from '../domain/palette';

export interface NamedColor {
  name: string;
  hex: string;
}

export const CAP_COLORS: readonly [NamedColor, ...NamedColor[]] = [
  { name: 'Cream', hex: '#F6EEDC' },
  { name: 'Coral', hex: '#FF7A66' },
  { name: 'Butter', hex: '#FFDD7A' },
  { name: 'Mint', hex: '#8FE3C0' },
  { name: 'Sky', hex: '#8CC8FF' },
  { name: 'Lilac', hex: '#C4A9FF' },
  { name: 'Blush', hex: '#FFB3CB' },
  { name: 'Charcoal', hex: '#30343F' },
  { name: 'Cherry', hex: '#DC3550' },
  { name: 'Tangerine', hex: '#FF9D3B' },
  { name: 'Matcha', hex: '#93B96F' },
  { name: 'Forest', hex: '#2F6B4F' },
  { name: 'Teal', hex: '#1FB5B8' },
  { name: 'Cobalt', hex: '#3565E8' },
  { name: 'Navy', hex: '#243363' },
  { name: 'Grape', hex: '#7A45D1' },
  { name: 'Magenta', hex: '#E8479E' },
  { name: 'Cocoa', hex: '#7B5540' },
  { name: 'Gold', hex: '#D8AC4A' },
  { name: 'Pebble', hex: '#A9B0BC' },
  { name: 'Snow', hex: '#FAFBFD' },
];

export const PALETTES: readonly Palette[] = [
  {
    id: 'sunset',
    name: 'Sunset',
    pattern: 'rows',
    colors: ['#FFD36E', '#FFA05C', '#FF6F7D', '#C857A8', '#6E4AB8'],
  },
  {
    id: 'teahouse',
    name: 'Teahouse',
    pattern: 'accents',
    colors: ['#F6EEDC', '#A9C98B', '#3F6F4E'],
  },
  {
    id: 'lagoon',
    name: 'Lagoon',
    pattern: 'diagonal',
    colors: ['#C9F5E8', '#7FE0D6', '#3DBBD9', '#3488D6', '#2B55A8'],
  },
  {
    id: 'candy',
    name: 'Candy',
    pattern: 'checker',
    colors: ['#FFB3CB', '#FFE49A', '#A5E8CF', '#B9C4FF'],
  },
  {
    id: 'retro',
    name: 'Retro',
    pattern: 'accents',
    colors: ['#E6DFCD', '#B0A893', '#D9553F'],
  },
  {
    id: 'rainbow',
    name: 'Rainbow',
    pattern: 'diagonal',
    colors: [
      '#FF6B6B',
      '#FFA14A',
      '#FFDD5C',
      '#6FDB8F',
      '#4FC3F7',
      '#7C86FF',
      '#C47CFF',
    ],
  },
  {
    id: 'midnight',
    name: 'Midnight',
    pattern: 'accents',
    colors: ['#2A3050', '#444D7C', '#FFC857'],
  },
  {
    id: 'sakura',
    name: 'Sakura',
    pattern: 'diagonal',
    colors: ['#FFF4F5', '#FFDCE4', '#FFBCD0', '#F794B6', '#DE6A98'],
  },
  {
    id: 'chess',
    name: 'Chess',
    pattern: 'checker',
    colors: ['#F3EFE6', '#30343F'],
  },
  {
    id: 'mocha',
    name: 'Mocha',
    pattern: 'rows',
    colors: ['#F5E9D7', '#E0C3A0', '#BF9468', '#8F6244', '#5B3B2B'],
  },
  {
    id: 'neon',
    name: 'Neon',
    pattern: 'checker',
    colors: ['#22D3EE', '#8B5CF6', '#F043A8'],
  },
  {
    id: 'citrus',
    name: 'Citrus',
    pattern: 'diagonal',
    colors: ['#8FD14F', '#CFE35A', '#FFE14D', '#FFB23E', '#FF7F3F'],
  },
  {
    id: 'glacier',
    name: 'Glacier',
    pattern: 'rows',
    colors: ['#FAFCFF', '#DDEBFA', '#B7D2F0', '#8CAFDD', '#6283BD'],
  },
  {
    id: 'ember',
    name: 'Ember',
    pattern: 'accents',
    colors: ['#34363D', '#565A64', '#FF6A2B'],
  },
];
