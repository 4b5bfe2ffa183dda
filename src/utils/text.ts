import { formatCount } from './format';

/** Letters that Unicode normalisation does not split into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '’': "'",
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');
const SORT_KEY_DIGIT_COUNT = 12;

/** Removes case, accents and repeated spaces, so `Łazienka` equals `lazienka`. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

function getSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

/** Returns a sorted copy in which `Flat 2` precedes `Flat 10`, ignoring case and accents. */
export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(getText(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Returns the message for text of more than `maxLength` code points, as the server counts. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = Array.from(text).length - maxLength;
  if (excessCount <= 0) return undefined;
  return `Too long by ${formatCount(excessCount, 'character')}.`;
}

/** Returns the first letters of the first two words. */
export function getInitials(name: string): string {
  return name
    .split(/[\s&,+()-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
