import fieldLimits from '@/constants/fieldLimits.json';

export const DISPLAY_NAME_FIELD = {
  label: 'Your name',
  hint: 'Shown on your notes, snags and reports.',
  requiredMessage: 'Enter your name.',
  maxLength: fieldLimits.displayName,
  autoCapitalize: 'words',
} as const;
