import { buildGalleryNames, getGalleryNumberError, getGalleryRangeError } from './galleryNames';

describe('buildGalleryNames', () => {
  it('includes both ends of the range', () => {
    expect(buildGalleryNames('Flat', 9, 11, [])).toEqual(['Flat 9', 'Flat 10', 'Flat 11']);
  });

  it('omits a name that exists in another letter case', () => {
    expect(buildGalleryNames('Flat', 1, 2, ['flat  1'])).toEqual(['Flat 2']);
  });
});

describe('getGalleryNumberError', () => {
  it.each(['1.5', '-1', '1e3', 'two'])('refuses "%s"', (text) => {
    expect(getGalleryNumberError(text)).toBe('Use digits only.');
  });
});

describe('getGalleryRangeError', () => {
  it.each([
    [5, 4, 'Use 5 or higher.'],
    [5, 5, undefined],
    [1, 200, undefined],
    [1, 201, 'Up to 200 at a time.'],
  ])('for %i to %i returns %s', (firstNumber, lastNumber, expectedMessage) => {
    expect(getGalleryRangeError(firstNumber, lastNumber)).toBe(expectedMessage);
  });
});
