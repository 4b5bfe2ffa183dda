import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import type { ShareLink } from '@/types/records';

import { formatDay, formatTimeAgo } from './dates';
import { joinDetails } from './format';

export function isLinkExpired({ expiresAt }: ShareLink, now = new Date()): boolean {
  return expiresAt !== undefined && parseISO(expiresAt) <= now;
}

/** A link works until the end of `isoDate` in the phone's time zone. */
export function getExpiryTimestamp(isoDate: string): string {
  return endOfDay(parseISO(isoDate)).toISOString();
}

/** Who the link is for and what they can do: `Tiler only · can mark as fixed`. */
export function describeLinkAccess(link: ShareLink): string {
  return joinDetails(
    link.trade === undefined ? 'Client' : `${link.trade} only`,
    link.allowFixReports && 'can mark as fixed',
    link.allowSignOff && 'can sign off',
  );
}

/** `Viewed 2 hours ago · expires 15 Jan`. */
export function describeLinkUse(link: ShareLink, now = new Date()): string {
  const { lastViewedAt, expiresAt } = link;
  return joinDetails(
    lastViewedAt ? `Viewed ${formatTimeAgo(lastViewedAt, now)}` : 'Not opened yet',
    expiresAt && !isLinkExpired(link, now) && `expires ${formatDay(expiresAt, now)}`,
  );
}
