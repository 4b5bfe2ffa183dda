import type { Role } from '@/types/api';

export const ROLES: readonly Role[] = ['owner', 'member', 'viewer'];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  member: 'Member',
  viewer: 'Viewer',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Runs the team and every project',
  member: 'Adds and resolves snags, shares links',
  viewer: 'Sees everything, adds only notes',
};
