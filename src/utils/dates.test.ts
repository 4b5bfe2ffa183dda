import {
  countDaysUntil,
  formatDate,
  formatDateTime,
  formatShortTimestamp,
  formatTimeAgo,
} from './dates';

const NOW = new Date(2027, 0, 11, 9, 30);

function getLocalTimestamp(day: number, hour: number, minute: number) {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

describe('formatDate', () => {
  it('reads a date with no time as that calendar day', () => {
    expect(formatDate('2027-01-15', NOW)).toBe('15 Jan');
  });

  it('adds the year when it is not the current one', () => {
    expect(formatDate('2026-12-31', NOW)).toBe('31 Dec 2026');
  });
});

describe('countDaysUntil', () => {
  it('counts calendar days, not periods of 24 hours', () => {
    expect(countDaysUntil(getLocalTimestamp(10, 23, 59), NOW)).toBe(-1);
  });
});

describe('formatDateTime', () => {
  it('names the current day', () => {
    expect(formatDateTime(getLocalTimestamp(11, 9, 12), NOW)).toBe('Today, 09:12');
  });
});

describe('formatShortTimestamp', () => {
  it.each([
    [11, '08:40'],
    [8, 'Fri'],
    [4, '4 Jan'],
  ])('formats day %p as %p', (day, expected) => {
    expect(formatShortTimestamp(getLocalTimestamp(day, 8, 40), NOW)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [getLocalTimestamp(11, 9, 35), 'just now'],
    [getLocalTimestamp(11, 9, 29), '1 minute ago'],
    [getLocalTimestamp(11, 7, 0), '2 hours ago'],
    [getLocalTimestamp(10, 8, 0), 'yesterday'],
    [getLocalTimestamp(6, 8, 0), '6 Jan'],
  ])('formats %p as %p', (timestamp, expected) => {
    expect(formatTimeAgo(timestamp, NOW)).toBe(expected);
  });
});
