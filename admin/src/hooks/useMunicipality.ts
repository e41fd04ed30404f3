import { createContext } from 'react';
import type { Municipality } from '../../../src/api/schema';
import { useRequiredContext } from './useRequiredContext';

export const MunicipalitiesContext = createContext<Municipality[] | null>(null);
export const MunicipalityContext = createContext<Municipality | null>(null);

/** Every municipality of the territory, sorted by name. */
export function useMunicipalities(): Municipality[] {
  return useRequiredContext(MunicipalitiesContext);
}

/** The municipality that the URL names. */
export function useMunicipality(): Municipality {
  return useRequiredContext(MunicipalityContext);
}
