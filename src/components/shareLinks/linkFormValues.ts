import type { ShareLink } from '@/types/records';

export type LinkAudience = 'client' | 'trade';

export interface LinkFormValues {
  audience: LinkAudience;
  label: string;
  trade: string | null;
  allowDownload: boolean;
  allowFixReports: boolean;
  allowSignOff: boolean;
  /** An ISO timestamp, or null for a link that never expires. */
  expiresAt: string | null;
  companyName: string;
}

export const NEW_LINK_VALUES: LinkFormValues = {
  audience: 'client',
  label: '',
  trade: null,
  allowDownload: false,
  allowFixReports: true,
  allowSignOff: false,
  expiresAt: null,
  companyName: '',
};

export function getFormValues(link: ShareLink): LinkFormValues {
  return {
    audience: link.trade === undefined ? 'client' : 'trade',
    label: link.label,
    trade: link.trade ?? null,
    allowDownload: link.allowDownload,
    allowFixReports: link.allowFixReports,
    allowSignOff: link.allowSignOff,
    expiresAt: link.expiresAt ?? null,
    companyName: '',
  };
}

/** Turns off the permission whose switch the chosen audience hides. */
export function getLinkSettings(values: LinkFormValues) {
  const { audience, label, allowDownload, expiresAt } = values;
  return {
    label,
    allowDownload,
    allowFixReports: audience === 'trade' && values.allowFixReports,
    allowSignOff: audience === 'client' && values.allowSignOff,
    expiresAt,
  };
}
