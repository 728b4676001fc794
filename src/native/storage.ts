import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../services/storage';

export function createDeviceStorage(id: string = 'thocket'): KeyValueStorage {
  return createMMKV({ id });
}
