import type { Role } from '@/types/api';

export const ROLES: readonly Role[] = ['owner', 'member', 'viewer'];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  member: 'Member',
  viewer: 'Viewer',
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: 'Does everything, manages the team and archives projects.',
  member: 'Adds photos and pins, resolves snags and shares links.',
  viewer: "Sees everything and adds notes, but can't change anything.",
};
