import { createContext } from 'react';
import type { AdminSettings } from '../../../src/api/schema';
import { useRequiredContext } from './useRequiredContext';

export const SettingsContext = createContext<AdminSettings | null>(null);

export function useSettings(): AdminSettings {
  return useRequiredContext(SettingsContext);
}
