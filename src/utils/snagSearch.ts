import type { Snag } from '@/types/records';

import { foldText } from './text';

/** The `s-` or `s ` before a reference's digits. */
const REFERENCE_PATTERN = /(^| )s[ -]+(?=\d)/g;
/** Ignored, so that the list does not empty between typing `S` and `S-1`. */
const UNFINISHED_REFERENCE_PATTERN = /(^| )s-$/;

export interface SnagIndexEntry {
  snag: Snag;
  /** The folded title, room, trade and gallery name. */
  text: string;
  /** The number in the reference; -1 until the server assigns one. */
  referenceNumber: number;
  /** `referenceNumber` and every number in `text`. */
  numbers: number[];
  createdAtMs: number;
}

function createEntry(snag: Snag): SnagIndexEntry {
  const { pin, task, gallery } = snag;
  const text = foldText([task.title, task.room, task.trade, gallery.name].join(' '));
  const referenceNumber = Number(pin.snagReference?.replace(/\D/g, '') ?? -1);
  const numbers = [referenceNumber, ...(text.match(/\d+/g) ?? []).map(Number)];
  return { snag, text, referenceNumber, numbers, createdAtMs: Date.parse(pin.createdAt) };
}

// An edit replaces one Snag object, so rebuilding the index folds only that snag's text.
const entriesBySnag = new WeakMap<Snag, SnagIndexEntry>();

function getEntry(snag: Snag): SnagIndexEntry {
  const entry = entriesBySnag.get(snag) ?? createEntry(snag);
  entriesBySnag.set(snag, entry);
  return entry;
}

function compareNewestFirst(first: SnagIndexEntry, second: SnagIndexEntry): number {
  return second.createdAtMs - first.createdAtMs || second.referenceNumber - first.referenceNumber;
}

/** Returns the searchable form of `snags`, newest first. Build it once, not per keystroke. */
export function buildSnagIndex(snags: readonly Snag[]): SnagIndexEntry[] {
  return snags.map(getEntry).sort(compareNewestFirst);
}

/** A number matches whole numbers only, so `flat 1` does not find `Flat 12`. */
function createTermMatcher(term: string): (entry: SnagIndexEntry) => boolean {
  const [, referencePrefix, digits] = /^(s?)(\d+)$/.exec(term) ?? [];
  if (digits === undefined) return (entry) => entry.text.includes(term);
  const number = Number(digits);
  if (!referencePrefix) return (entry) => entry.numbers.includes(number);
  return (entry) => entry.referenceNumber === number || entry.text.includes(term);
}

/**
 * Returns the snags that match every word of `query`, ignoring case and accents.
 * `S-142`, `s142` and `142` all match the reference S-142.
 */
export function searchSnags(index: readonly SnagIndexEntry[], query: string): Snag[] {
  return foldText(query)
    .replace(REFERENCE_PATTERN, '$1s')
    .replace(UNFINISHED_REFERENCE_PATTERN, '')
    .split(' ')
    .filter((term) => term !== '')
    .reduce((entries, term) => entries.filter(createTermMatcher(term)), index)
    .map((entry) => entry.snag);
}
