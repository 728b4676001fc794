import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { useRuntime } from './useRuntime';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useStore(useRuntime().settings.store, settings => settings[name]);
}
