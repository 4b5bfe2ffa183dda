import { DEFAULT_TITLES } from '@/constants/snagDefaults';
import type { Snag } from '@/types/records';

import { foldText } from './text';

export interface TitleSuggestion {
  title: string;
  trade?: string;
}

function toMatchKey(text: string): string {
  return text.trim().toLowerCase();
}

/** Trades, rooms and titles match ignoring case and outer spaces. */
export function isSameChoice(first: string, second: string | undefined): boolean {
  return second !== undefined && toMatchKey(first) === toMatchKey(second);
}

/** Returns a copy with the most recently placed pin first. */
export function sortByNewest(snags: readonly Snag[]): Snag[] {
  return snags
    .map((snag) => ({ snag, createdAt: Date.parse(snag.pin.createdAt) }))
    .sort((first, second) => second.createdAt - first.createdAt)
    .map(({ snag }) => snag);
}

/** Removes blanks and repeats, keeping the first spelling of each choice. */
export function listDistinctChoices(values: readonly (string | undefined)[]): string[] {
  const choices = new Map<string, string>();
  for (const value of values) {
    const key = toMatchKey(value ?? '');
    if (value && key !== '' && !choices.has(key)) choices.set(key, value.trim());
  }
  return [...choices.values()];
}

/** Lists each used title with the trade last used with it, then the default titles. */
export function listTitleSuggestions(newestSnags: readonly Snag[]): TitleSuggestion[] {
  const suggestions = new Map<string, TitleSuggestion>();
  for (const { title, trade } of [...newestSnags.map(({ task }) => task), ...DEFAULT_TITLES]) {
    if (!title) continue;
    const newer = suggestions.get(toMatchKey(title));
    suggestions.set(toMatchKey(title), {
      title: newer?.title ?? title,
      trade: newer?.trade ?? trade,
    });
  }
  return [...suggestions.values()];
}

/** Returns the first `limit` items that contain every word of `query`, ignoring case and accents. */
export function findMatches<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  query: string,
  limit: number,
): Item[] {
  const words = foldText(query).split(' ');
  const matches: Item[] = [];
  for (const item of items) {
    if (matches.length === limit) break;
    const text = foldText(getText(item));
    if (words.every((word) => text.includes(word))) matches.push(item);
  }
  return matches;
}

/** Returns the room of the latest snag on the photo, or else in its gallery, that has one. */
export function getCarriedOverRoom(gallerySnags: readonly Snag[], photoId: string) {
  const candidates = sortByNewest(gallerySnags).filter(({ task }) => task.room);
  return (candidates.find(({ photo }) => photo.id === photoId) ?? candidates[0])?.task.room;
}
