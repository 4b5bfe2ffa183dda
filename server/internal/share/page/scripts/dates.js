import { findElements } from './dom.js';

const DAY_MS = 86_400_000;
const WEEK_DAY_COUNT = 7;

/**
 * @param {Date} date
 * @param {Intl.DateTimeFormatOptions} options
 */
function formatDate(date, options) {
  return date.toLocaleString('en-GB', options);
}

/**
 * Returns the number of local calendar days from date to today.
 * @param {Date} date
 */
function countDaysSince(date) {
  return Math.round(
    (new Date().setHours(0, 0, 0, 0) - new Date(date).setHours(0, 0, 0, 0)) / DAY_MS,
  );
}

/** @param {Date} date */
function formatShortDate(date) {
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return formatDate(date, {
    day: 'numeric',
    month: 'short',
    year: isThisYear ? undefined : 'numeric',
  });
}

/** @param {Date} date */
function formatRecentTime(date) {
  const dayCount = countDaysSince(date);
  if (dayCount <= 0) return formatDate(date, { timeStyle: 'short' });
  return dayCount < WEEK_DAY_COUNT ? formatDate(date, { weekday: 'short' }) : formatShortDate(date);
}

/** @param {HTMLTimeElement} element */
function localiseDueDate(element) {
  // With a time and no zone, the day is parsed as local and is the same in every time zone.
  const dayCount = countDaysSince(new Date(`${element.dateTime}T00:00`));
  if (dayCount === 0) element.textContent = 'Due today';
  if (dayCount > 0) {
    element.textContent = `${dayCount} ${dayCount === 1 ? 'day' : 'days'} overdue`;
    element.classList.add('tag-open');
  }
}

/**
 * Rewrites the dates under root, which the server renders in UTC, for the visitor's time zone.
 * @param {ParentNode} root
 */
export function localiseDates(root) {
  for (const element of findElements('time[data-format]', HTMLTimeElement, root)) {
    const date = new Date(element.dateTime);
    switch (element.dataset.format) {
      case 'date':
        element.textContent = formatDate(date, { dateStyle: 'long' });
        break;
      case 'day':
        element.textContent = ['today', 'yesterday'][countDaysSince(date)] ?? formatShortDate(date);
        break;
      case 'recent':
        element.textContent = formatRecentTime(date);
        break;
      case 'due':
        localiseDueDate(element);
    }
  }
}
