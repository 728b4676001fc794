import { useStore } from 'zustand';
import type { Settings } from '../../domain/settings';
import { useRuntime } from '../../hooks/useRuntime';

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const { settings } = useRuntime();
  return [
    useStore(settings.store),
    changes => settings.set({ ...settings.get(), ...changes }),
  ];
}
