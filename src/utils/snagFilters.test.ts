import { buildSnag } from '../../test/builders/buildSnag';
import { describeSnagFilter, groupSnagsByStatus, matchesTradeAndGallery } from './snagFilters';

describe('groupSnagsByStatus', () => {
  const groups = groupSnagsByStatus(
    [
      buildSnag({ id: 'dueYesterday', dueDate: '2027-01-10' }),
      buildSnag({ id: 'dueToday', dueDate: '2027-01-11', assigneeUserId: 'maya' }),
      buildSnag({ id: 'fixed', state: 'readyToCheck', assigneeUserId: 'tom' }),
      buildSnag({ id: 'done', state: 'resolved', dueDate: '2027-01-01', assigneeUserId: 'maya' }),
    ],
    { userId: 'maya', today: '2027-01-11' },
  );

  it.each([
    ['open', ['dueYesterday', 'dueToday', 'fixed']],
    ['readyToCheck', ['fixed']],
    ['overdue', ['dueYesterday']],
    ['mine', ['dueToday']],
    ['resolved', ['done']],
  ] as const)('puts in %s only %j', (status, expectedIds) => {
    expect(groups[status].map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('matchesTradeAndGallery', () => {
  const snag = buildSnag({ trade: 'Tiler', galleryName: 'Flat 1' });

  it('matches a trade in another letter case', () => {
    expect(matchesTradeAndGallery(snag, { trade: ' tiler' })).toBe(true);
  });

  it('requires both the trade and the gallery', () => {
    expect(matchesTradeAndGallery(snag, { trade: 'Tiler', galleryId: 'Flat 2' })).toBe(false);
  });
});

describe('describeSnagFilter', () => {
  it('names the user in place of "Mine"', () => {
    const description = describeSnagFilter(
      { status: 'mine', trade: 'Tiler', query: ' grout ' },
      { userName: 'Maya Patel', galleryName: 'Flat 1' },
    );

    expect(description).toBe('Open, assigned to Maya Patel · Tiler · Flat 1 · “grout”');
  });

  it("fits the API's 300 characters when every part is at its limit", () => {
    const description = describeSnagFilter(
      { status: 'mine', trade: 'x'.repeat(60), query: 'x'.repeat(500) },
      { userName: 'x'.repeat(60), galleryName: 'x'.repeat(80) },
    );

    expect(description.length).toBeLessThanOrEqual(300);
  });
});
