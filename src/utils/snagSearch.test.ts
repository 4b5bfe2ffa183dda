import { buildSnag } from '../../test/builders/buildSnag';
import { buildSnagIndex, searchSnags } from './snagSearch';

const index = buildSnagIndex([
  buildSnag({
    snagReference: 'S-14',
    title: 'Cracked tile',
    room: 'Łazienka',
    galleryName: 'Flat 1',
  }),
  buildSnag({
    snagReference: 'S-142',
    title: 'Door dropped 3mm',
    trade: 'Joiner',
    galleryName: 'Flat 12',
  }),
  buildSnag({ snagReference: 'S-1420', title: 'Café door (left)', trade: 'Decorator' }),
]);

const findIds = (query: string) => searchSnags(index, query).map(({ id }) => id);

describe('searchSnags', () => {
  it.each(['s142', 'S-142', '142', ' s 142 ', 'S-0142'])('finds S-142 alone for "%s"', (query) => {
    expect(findIds(query)).toEqual(['S-142']);
  });

  it.each([
    ['lazienka', 'S-14'],
    ['ŁAZIENKA', 'S-14'],
    ['cafe', 'S-1420'],
  ])('ignores case and accents in "%s"', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  });

  it('requires every word, in any field and order', () => {
    expect(findIds('joiner door')).toEqual(['S-142']);
  });

  it('does not match Flat 12 for "flat 1"', () => {
    expect(findIds('flat 1')).toEqual(['S-14']);
  });

  it('treats punctuation as text', () => {
    expect(findIds('(left')).toEqual(['S-1420']);
  });

  it.each(['', '  ', 'S-'])('returns every snag for the incomplete query "%s"', (query) => {
    expect(findIds(query)).toHaveLength(3);
  });
});

describe('buildSnagIndex', () => {
  it('orders snags by creation, newest first, then by reference', () => {
    const snags = [
      buildSnag({ snagReference: 'S-2' }),
      buildSnag({ snagReference: 'S-10' }),
      buildSnag({ id: 'unsynced', createdAt: '2027-01-05T09:00:00Z' }),
    ];

    expect(buildSnagIndex(snags).map(({ snag }) => snag.id)).toEqual(['unsynced', 'S-10', 'S-2']);
  });
});
