import { foldText, getInitials, getLengthError, sortNaturally } from './text';

describe('foldText', () => {
  it.each([
    ['Łazienka', 'lazienka'],
    ['  CAFÉ   Straße ', 'cafe strasse'],
    ['Bucătărie', 'bucatarie'],
    ['Children’s room', "children's room"],
    ['Кухня', 'кухня'],
  ])('folds %p to %p', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

describe('sortNaturally', () => {
  it('orders numbers by value', () => {
    expect(sortNaturally(['Flat 10', 'Flat 2', 'Flat 1'], String)).toEqual([
      'Flat 1',
      'Flat 2',
      'Flat 10',
    ]);
  });

  it('ignores case and accents', () => {
    expect(sortNaturally(['Stairs', 'Łazienka', 'attic'], String)).toEqual([
      'attic',
      'Łazienka',
      'Stairs',
    ]);
  });
});

describe('getLengthError', () => {
  it('counts a surrogate pair as one character', () => {
    expect(getLengthError('🧱🧱🧱', 3)).toBeUndefined();
  });

  it('names the excess', () => {
    expect(getLengthError('abcde', 3)).toBe('Too long by 2 characters.');
  });
});

describe('getInitials', () => {
  it.each([
    ['Maya Patel', 'MP'],
    [' ania  maria kowalska', 'AM'],
    ['Łukasz', 'Ł'],
    ['Cole & Sons', 'CS'],
    ['', ''],
  ])('abbreviates %p to %p', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
