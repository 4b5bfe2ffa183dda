export const DEMO_ORGANISATION_NAME = 'Harlow Build';
const DEMO_EMAIL_DOMAIN = 'harlowbuild.example';

export const DEMO_TEAM = [
  { displayName: 'Maya Patel', role: 'owner' },
  { displayName: 'Tom Reid', role: 'member' },
  { displayName: 'Sam Lee', role: 'viewer' },
] as const;

/** "Maya Patel" has maya@harlowbuild.example. */
export function getDemoEmail(displayName: string, domain = DEMO_EMAIL_DOMAIN): string {
  return `${displayName.replace(/ .*/, '').toLowerCase()}@${domain}`;
}
