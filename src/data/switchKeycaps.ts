import type { Material } from '../domain/design';
import type { LegendIcon } from '../domain/legendIcons';
import type { BankId } from '../domain/soundBank';

export interface SwitchKeycap {
  color: string;
  material: Material;
  icon: LegendIcon;
}

/** The keycap that stands for each switch in the Sound Lab. */
export const SWITCH_KEYCAPS: Record<BankId, SwitchKeycap> = {
  black_linear: {
    color: '#3C4152',
    material: 'abs',
    icon: 'moon-waning-crescent',
  },
  red_linear: { color: '#E5484D', material: 'abs', icon: 'fire' },
  blue_click: { color: '#3E8BFF', material: 'abs', icon: 'lightning-bolt' },
  yellow_linear: {
    color: '#FFD23F',
    material: 'abs',
    icon: 'white-balance-sunny',
  },
  studio_click: {
    color: '#2CC7D4',
    material: 'ceramic',
    icon: 'microphone-variant',
  },
  soft_red: { color: '#FF8F9E', material: 'jelly', icon: 'heart' },
  slim_blue: { color: '#8CC4FF', material: 'ceramic', icon: 'water' },
  slim_mechanical: { color: '#9FB0C8', material: 'metal', icon: 'cog' },
  slim_scissor: { color: '#8FE3C0', material: 'abs', icon: 'leaf' },
  light_spring: { color: '#BCE36B', material: 'ceramic', icon: 'sprout' },
  terminal_1986: { color: '#D9CBA8', material: 'pbt', icon: 'console' },
  retro_orange: { color: '#FF8A3D', material: 'pbt', icon: 'cassette' },
  buckling_spring: { color: '#D9AE5F', material: 'metal', icon: 'bell' },
  brown_tactile: { color: '#96613D', material: 'pbt', icon: 'coffee' },
  purple_tactile: { color: '#9B6BF2', material: 'jelly', icon: 'fruit-grapes' },
  cookie_tactile: { color: '#E8BE8A', material: 'ceramic', icon: 'cookie' },
  capacitive_dome: { color: '#D98BE8', material: 'pbt', icon: 'mushroom' },
  studio_tactile: { color: '#1FA37C', material: 'pbt', icon: 'headphones' },
  sharp_tactile: { color: '#6BD45F', material: 'abs', icon: 'cactus' },
  laptop_scissor: {
    color: '#C9CFDA',
    material: 'metal',
    icon: 'apple-keyboard-command',
  },
  laptop_butterfly: { color: '#F56BB5', material: 'jelly', icon: 'butterfly' },
  office_membrane: { color: '#6C7BD9', material: 'pbt', icon: 'pencil' },
  office_light: { color: '#FFF1C2', material: 'ceramic', icon: 'lightbulb' },
  office_dome: { color: '#F2795F', material: 'abs', icon: 'umbrella' },
};
