import { useStore } from 'zustand';

import { createRequiredContext } from '@/core/context/create-required-context';

import type { Settings } from '../domain/settings';
import type { SettingsStore } from './settings-store';

export const [SettingsContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsContext');

export function useSettings<Value>(
  select: (settings: Settings) => Value
): Value {
  return useStore(useSettingsStore(), (state) => select(state.settings));
}
