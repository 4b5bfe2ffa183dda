import * as fc from 'fast-check';

import { USER_ACTION_WEIGHTS, type UserActionName } from './userActions';

const PHONE_COUNT = 3;

const FAULTS = ['lostRequest', 'lostResponse', 'serverError', 'proxyPage', 'rateLimit'] as const;
export type Fault = (typeof FAULTS)[number];

/** `choice` selects a record or a value, modulo the number of candidates. */
export type Step = { phoneIndex: number; choice: number } & (
  | { type: 'userAction'; name: UserActionName }
  /** `faults[n]` hits the cycle's nth request. A background cycle overlaps the following steps. */
  | { type: 'sync'; faults: (Fault | undefined)[]; isInBackground: boolean }
  | { type: 'killAfterWrites' | 'restart' | 'fillStorage' | 'skewClock' | 'advanceTime' }
  | { type: 'changeRole' | 'toggleMembership' | 'postThroughLink' | 'recoverIssue' }
);

const actionName = fc.oneof(
  ...Object.entries(USER_ACTION_WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name as UserActionName),
    weight,
  })),
);

const fault = fc.oneof(
  { arbitrary: fc.constant(undefined), weight: 3 },
  { arbitrary: fc.constantFrom(...FAULTS), weight: 1 },
);

function createStep<Fields>(
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const common = { phoneIndex: fc.nat(PHONE_COUNT - 1), choice: fc.nat(999) };
  const parts = fc.tuple(fc.record(common), fc.record<Fields>(fields));
  return { arbitrary: parts.map(([first, second]) => ({ ...first, ...second })), weight };
}

const step: fc.Arbitrary<Step> = fc.oneof(
  createStep(60, { type: fc.constant('userAction' as const), name: actionName }),
  createStep(22, {
    type: fc.constant('sync' as const),
    faults: fc.array(fault, { maxLength: 8 }),
    isInBackground: fc.boolean(),
  }),
  createStep(8, { type: fc.constant('killAfterWrites' as const) }),
  createStep(6, { type: fc.constantFrom('restart', 'fillStorage', 'skewClock', 'advanceTime') }),
  createStep(7, {
    type: fc.constantFrom('changeRole', 'toggleMembership', 'postThroughLink', 'recoverIssue'),
  }),
);

export const scenario = fc.array(step, { minLength: 1, maxLength: 150, size: 'max' });
