import type { SignOff, SignOffStatus } from '@/types/records';

import { formatCount } from './format';

export function buildDeclaration(scopeName: string, outstandingCount: number): string {
  const acceptance = `I have inspected ${scopeName} and accept the work`;
  if (outstandingCount === 0) return `${acceptance}.`;
  return `${acceptance}, with the ${formatCount(outstandingCount, 'outstanding item')} listed above.`;
}

export function describeOutcome({ outstandingCount }: Pick<SignOff, 'outstandingCount'>): string {
  return outstandingCount === 0 ? 'Accepted' : `Accepted with ${outstandingCount} outstanding`;
}

export function describeSignOffStatus({ hasChanged }: SignOffStatus): string {
  return hasChanged ? 'Changed since sign-off' : 'Signed off';
}
