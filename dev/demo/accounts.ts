import type { Role } from '../../src/api/schema';
import { BERRE, SALON } from './municipalities';

export interface DemoAccount {
  identifier: string;
  role: Role;
  municipalityId?: string;
}

export const DEMO_PASSWORD = 'vigie-demo-password';

export const DEMO_ADMIN: DemoAccount = { identifier: 'admin', role: 'admin' };

export const DEMO_ACCOUNTS: DemoAccount[] = [
  DEMO_ADMIN,
  { identifier: 'editeur.berre', role: 'editor', municipalityId: BERRE.id },
  { identifier: 'agent.berre', role: 'agent', municipalityId: BERRE.id },
  { identifier: 'editeur.salon', role: 'editor', municipalityId: SALON.id },
  { identifier: 'agent.salon', role: 'agent', municipalityId: SALON.id },
];
