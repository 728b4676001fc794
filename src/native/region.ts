import { getCountry } from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';
import type { Region } from '../services/region';

export const deviceRegion: Region = {
  getFirstWeekday: () => getWeekStartByRegion(getCountry()),
};
