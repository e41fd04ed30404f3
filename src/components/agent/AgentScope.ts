import { createContext, useContext } from 'react';
import type { LocalizedText, Role } from '../../api/schema';

interface AgentScope {
  role: Role;
  municipalityId: string;
  municipalityName: LocalizedText;
}

export const AgentScopeContext = createContext<AgentScope | null>(null);

/** The signed-in account's role, and the municipality that it works on. */
export function useAgentScope(): AgentScope {
  const scope = useContext(AgentScopeContext);
  if (scope === null) {
    throw new Error('useAgentScope requires an AgentScopeContext provider.');
  }
  return scope;
}
