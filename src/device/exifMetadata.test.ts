import { parseExifMetadata } from './exifMetadata';

describe('the capture time', () => {
  it('uses the offset that the camera recorded', () => {
    const tags = { DateTimeOriginal: '2026:07:01 09:30:00', OffsetTimeOriginal: '+12:00' };

    expect(parseExifMetadata(tags).takenAt).toBe('2026-06-30T21:30:00.000Z');
  });

  it("is in the phone's time zone without an offset", () => {
    const { takenAt } = parseExifMetadata({ DateTimeOriginal: '2026:07:01 09:30:00' });

    expect(takenAt).toBe(new Date(2026, 6, 1, 9, 30).toISOString());
  });

  it.each([undefined, '', '0000:00:00 00:00:00', '    :  :     :  :  '])(
    'is null for %p',
    (DateTimeOriginal) => {
      expect(parseExifMetadata({ DateTimeOriginal }).takenAt).toBeNull();
    },
  );
});

describe('the coordinates', () => {
  it.each([
    ['unsigned, as on iOS', 33.9, 70.6],
    ['signed, as on Android', -33.9, -70.6],
  ])('are negative to the south and west when %s', (_, GPSLatitude, GPSLongitude) => {
    const tags = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude, GPSLongitudeRef: 'W' };

    expect(parseExifMetadata(tags).coordinates).toEqual({ lat: -33.9, lng: -70.6 });
  });

  it.each([
    ['redacted', 0, 0],
    ['out of range', 91, 10],
    ['not a number', NaN, 10],
    ['incomplete', 51.5, undefined],
  ])('are null when %s', (_, GPSLatitude, GPSLongitude) => {
    expect(parseExifMetadata({ GPSLatitude, GPSLongitude }).coordinates).toBeNull();
  });
});
