import { formatBytes, formatCount, joinDetails } from './format';

describe('formatCount', () => {
  it.each([
    [0, '0 galleries'],
    [1, '1 gallery'],
    [6000, '6,000 galleries'],
  ])('formats %p as %p', (count, expected) => {
    expect(formatCount(count, 'gallery', 'galleries')).toBe(expected);
  });
});

describe('formatBytes', () => {
  it.each([
    [0, '0 bytes'],
    [1536, '1.5 KB'],
    [1024 * 1024 - 1, '1 MB'],
    [25 * 1024 * 1024, '25 MB'],
  ])('formats %p as %p', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
  });
});

describe('joinDetails', () => {
  it('skips absent parts', () => {
    expect(joinDetails(undefined, 'KW-02', false, '', '12 galleries')).toBe('KW-02 · 12 galleries');
  });
});
