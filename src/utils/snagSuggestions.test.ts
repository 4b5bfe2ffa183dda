import { DEFAULT_TITLES } from '@/constants/snagDefaults';
import type { PinTask, Snag } from '@/types/records';

import {
  findMatches,
  getCarriedOverRoom,
  listDistinctChoices,
  listTitleSuggestions,
} from './snagSuggestions';

function buildSnag(task: Partial<PinTask>, { photoId = 'photo', minute = 0 } = {}) {
  const createdAt = new Date(Date.UTC(2027, 0, 11, 9, minute)).toISOString();
  return { task, photo: { id: photoId }, pin: { createdAt } } as Snag;
}

describe('listTitleSuggestions', () => {
  it('offers the defaults to a new organisation', () => {
    expect(listTitleSuggestions([])).toEqual(DEFAULT_TITLES);
  });

  it('lists a repeated title once, first, with the trade last used with it', () => {
    const suggestions = listTitleSuggestions([
      buildSnag({ title: 'Cracked tile' }),
      buildSnag({ title: 'cracked TILE', trade: 'Flooring' }),
      buildSnag({ title: 'Cracked tile', trade: 'Joiner' }),
    ]);

    expect(suggestions).toHaveLength(DEFAULT_TITLES.length);
    expect(suggestions[0]).toEqual({ title: 'Cracked tile', trade: 'Flooring' });
  });
});

describe('listDistinctChoices', () => {
  it('merges values that differ in case and outer spaces, and drops blanks', () => {
    const choices = listDistinctChoices([' Tiler ', undefined, 'tiler', ' ', 'Joiner']);

    expect(choices).toEqual(['Tiler', 'Joiner']);
  });
});

describe('findMatches', () => {
  const titles = ['Łazienka: pęknięta płytka', 'Door needs adjusting', 'Paint on door'];

  it('ignores accents, case and word order', () => {
    expect(findMatches(titles, String, 'PLYTKA lazienka', 5)).toEqual([titles[0]]);
  });

  it('returns the first items for a blank query', () => {
    expect(findMatches(titles, String, ' ', 2)).toEqual(titles.slice(0, 2));
  });
});

describe('getCarriedOverRoom', () => {
  const snags = [
    buildSnag({ room: 'Hall' }, { photoId: 'hall', minute: 2 }),
    buildSnag({ room: 'Kitchen' }, { photoId: 'kitchen', minute: 1 }),
    buildSnag({}, { photoId: 'unlabelled', minute: 3 }),
  ];

  it('takes the room of the latest snag that has one', () => {
    expect(getCarriedOverRoom(snags, 'new')).toBe('Hall');
  });

  it('prefers the room of a pin on the same photo', () => {
    expect(getCarriedOverRoom(snags, 'kitchen')).toBe('Kitchen');
  });
});
