import { foldText } from './text';

/** The most galleries that one step creates. */
const MAX_GALLERY_RANGE = 200;

/** Returns `Flat 1` to `Flat 40` for `('Flat', 1, 40)`, without those in `existingNames`. */
export function buildGalleryNames(
  prefix: string,
  firstNumber: number,
  lastNumber: number,
  existingNames: readonly string[],
): string[] {
  const takenNames = new Set(existingNames.map(foldText));
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, offset) => `${prefix} ${firstNumber + offset}`,
  ).filter((name) => !takenNames.has(foldText(name)));
}

/** Returns the message for text that is not a gallery's number. */
export function getGalleryNumberError(text: string): string | undefined {
  return /^\d+$/.test(text) ? undefined : 'Use digits only.';
}

/** Returns the message for a last number that does not form a range with the first. */
export function getGalleryRangeError(firstNumber: number, lastNumber: number): string | undefined {
  if (lastNumber < firstNumber) return `Use ${firstNumber} or higher.`;
  if (lastNumber - firstNumber >= MAX_GALLERY_RANGE) return `Up to ${MAX_GALLERY_RANGE} at a time.`;
  return undefined;
}
