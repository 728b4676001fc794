import { useStore } from 'zustand';
import type { DateKey } from '../domain/calendar';
import { useRuntime } from './useRuntime';

/** The local date. The component renders again at midnight. */
export function useToday(): DateKey {
  return useStore(useRuntime().today.store);
}
