import type { PinEvent } from '@/types/records';

import { describePinEvent } from './pinText';

const USER_NAMES: Record<string, string> = { maya: 'Maya', tom: 'Tom' };

function describeEvent(fields: Partial<PinEvent> & Pick<PinEvent, 'type'>) {
  const event = { id: 'event', pinId: 'pin', createdAt: '2027-01-11T09:00:00Z', ...fields };
  return describePinEvent(event, (userId = '') => USER_NAMES[userId] ?? 'Former member');
}

describe('describePinEvent', () => {
  it('names the trade and the assignee of an assignment', () => {
    expect(
      describeEvent({
        type: 'assigned',
        actorUserId: 'maya',
        trade: 'Tiler',
        assigneeUserId: 'tom',
      }),
    ).toBe('Maya assigned it to Tiler and Tom');
  });

  it('describes an assignment with no values as a removal', () => {
    expect(describeEvent({ type: 'assigned', actorUserId: 'maya' })).toBe(
      'Maya removed the assignment',
    );
  });

  it("uses the name typed on a link for a visitor's event", () => {
    expect(describeEvent({ type: 'fixReported', clientName: 'Dan' })).toBe(
      'Dan marked it as fixed',
    );
  });
});
