import {
  type Burst,
  type CaseType,
  type Effect,
  type LedColor,
  type LedMode,
  type Material,
  MAX_NAME_GRAPHEMES,
} from '../domain/design';
import type { TextLegendType } from '../domain/designEdits';
import type { SelectionScope } from '../domain/keySelection';
import { type Legend, MAX_WORD_GRAPHEMES } from '../domain/legend';
import { formatQuantity } from './format';

export const studioStrings = {
  undo: 'Undo',
  redo: 'Redo',
  save: 'Save',
  saved: 'Saved',
  savedCopy: 'Saved to the Gallery as your own design.',
  restored: 'Your unsaved changes are back.',
  nextKeycap: 'Next keycap',
  formatMenuLabel: (name: string): string => `${name}, name and options`,
  formatSelectedKey: (keyLabel: string): string => `${keyLabel}, selected`,
  tabs: {
    switch: 'Switch',
    height: 'Height',
    material: 'Material',
    case: 'Case',
    color: 'Colour',
    legends: 'Legends',
    scene: 'Scene',
    led: 'LED',
    effects: 'Effects',
    vibration: 'Vibration',
  },
};

export const studioDialogStrings = {
  menuTitle: 'This design',
  name: 'Name',
  nameEmpty: 'Give your design a name.',
  nameTooLong: `A name can have up to ${MAX_NAME_GRAPHEMES} characters.`,
  newDesign: 'New design',
  duplicate: 'Duplicate',
  copySuffix: ' copy',
  formatDuplicated: (name: string): string => `You’re now editing ${name}.`,
  delete: 'Delete',
  formatDeleteTitle: (name: string): string => `Delete ${name}?`,
  deleteMessage:
    'It will also leave your Favourites and Recents. This can’t be undone.',
  formatDeleted: (name: string): string => `${name} was deleted.`,
  unsavedTitle: 'Save your changes?',
  formatUnsavedMessage: (name: string): string =>
    `${name} has changes that aren’t saved yet.`,
  saveChanges: 'Save changes',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const switchPanelStrings = {
  formatHint: (switchName: string): string =>
    `Using ${switchName}. Tap a switch to hear it.`,
};

export const heightPanelStrings = {
  title: 'Key height',
  hint: 'Taller keys travel further, cast a deeper shadow and vibrate harder.',
  formatHeight: (heightMm: number): string => `${heightMm} mm`,
  presetsLabel: 'Height presets',
  presets: { flat: 'Flat', low: 'Low', classic: 'Classic', tall: 'Tall' },
};

export const materialDescriptions: Record<Material, string> = {
  pbt: 'Dry and matte, with a fine grain.',
  abs: 'Smooth, with a soft sheen.',
  ceramic: 'Glazed like porcelain.',
  metal: 'Brushed, with a bright edge.',
  glass: 'Polished, with a streak of light.',
  crystal: 'Cut into facets. LED light shines through.',
  jelly: 'Soft, round and glossy.',
  clear: 'Shows the switch inside. LED light shines through.',
};

export const casePanelStrings = {
  size: 'Number of keys',
  descriptions: {
    plastic: 'Light and clean.',
    aluminum: 'Machined, with a bright chamfer.',
    wood: 'Warm, with a natural grain.',
    acrylic: 'Frosted, so the scene glows through.',
    clear: 'See-through from edge to edge.',
  } satisfies Record<CaseType, string>,
};

export const colorPanelStrings = {
  scopeLabel: 'Keys to colour',
  scopes: {
    all: 'All keys',
    one: 'One key',
    several: 'Several',
  } satisfies Record<SelectionScope, string>,
  oneKeyHint: 'Tap a key on the keyboard, then pick its colour.',
  formatSeveralHint: (keyCount: number): string =>
    keyCount === 0
      ? 'Tap the keys that you want to colour.'
      : `${formatQuantity(keyCount, 'key')} selected. Tap to add or remove.`,
  colors: 'Colours',
  palettes: 'Palettes',
  custom: 'Custom colour',
  wheel: 'Colour wheel',
  brightness: 'Brightness',
  hex: 'Hex code',
  hexError: 'Use 3 or 6 hex digits, like F80 or #FF8800.',
};

export const legendPanelStrings = {
  typeLabel: 'Legend type',
  types: {
    none: 'None',
    letter: 'Letter',
    word: 'Word',
    icon: 'Icon',
  } satisfies Record<Legend['type'], string>,
  formatKeyPosition: (keyNumber: number, keyCount: number): string =>
    `Key ${keyNumber} of ${keyCount}`,
  previousKey: 'Previous key',
  nextKey: 'Next key',
  noneHint: 'Tap a key on the keyboard, then give it a letter, word or icon.',
  hints: {
    letter: 'One letter, number, symbol or emoji.',
    word: `Up to ${MAX_WORD_GRAPHEMES} characters.`,
  } satisfies Record<TextLegendType, string>,
  errors: {
    letter: 'Too long for a letter. Keep one character, or choose Word.',
    word: `Too long for the key. A word can have up to ${MAX_WORD_GRAPHEMES} characters.`,
  } satisfies Record<TextLegendType, string>,
  formatIconName: (icon: string): string => icon.replaceAll('-', ' '),
};

export const scenePanelStrings = {
  ownPhoto: 'Your photo',
  changePhoto: 'Change photo',
  denied:
    'Thocket isn’t allowed to open your photos. Allow photo access in your phone’s settings, or pick one of these scenes.',
  failed:
    'Couldn’t add that photo, so your scene hasn’t changed. Check your free space, or try another photo.',
  missing:
    'This design’s photo is no longer on your phone. Choose it again, or pick a scene.',
};

export const ledPanelStrings = {
  title: 'Backlight',
  throughCaps: 'Light shines through these caps.',
  aroundCaps:
    'Light glows around these caps. Clear and crystal let it through.',
  mode: 'Mode',
  modes: {
    steady: 'Steady',
    breathe: 'Breathe',
    wave: 'Wave',
    ripple: 'Ripple',
    sparkle: 'Sparkle',
  } satisfies Record<LedMode, string>,
  color: 'Colour',
  colors: {
    ice: 'Ice',
    violet: 'Violet',
    rose: 'Rose',
    amber: 'Amber',
    rainbow: 'Rainbow',
  } satisfies Record<LedColor, string>,
  brightness: 'Brightness',
};

export const effectsPanelStrings = {
  layers: 'Press effects · stack as many as you like',
  effects: {
    capGlow: 'Cap glow',
    ring: 'Ring',
    floatingLegend: 'Floating legend',
    caseBounce: 'Case bounce',
    underglow: 'Underglow',
    screenPulse: 'Screen pulse',
  } satisfies Record<Effect, string>,
  burst: 'Stage burst · pick one',
  bursts: {
    none: 'None',
    fireworks: 'Fireworks',
    sparks: 'Sparks',
    petals: 'Petals',
    confetti: 'Confetti',
    bubbles: 'Bubbles',
    stars: 'Stars',
  } satisfies Record<Burst | 'none', string>,
  reducedMotion:
    'Reduced motion is on, so bursts and screen pulses don’t play.',
};

export const vibrationPanelStrings = {
  title: 'Vibration strength',
  hint: 'Feel it as you slide. Taller keys vibrate harder.',
  presetsLabel: 'Vibration presets',
  presets: { off: 'Off', light: 'Light', firm: 'Firm', full: 'Full' },
  off: 'These keys won’t vibrate.',
  masterOff: 'Vibration is turned off in Settings, so no keys will vibrate.',
  tooWeak:
    'Too faint to feel, so these keys won’t vibrate. Raise the strength or the key height.',
};
