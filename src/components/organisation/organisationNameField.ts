import fieldLimits from '@/constants/fieldLimits.json';

export const ORGANISATION_NAME_FIELD = {
  label: 'Organisation name',
  hint: 'Clients see this name on links and reports.',
  requiredMessage: 'Enter a name.',
  maxLength: fieldLimits.organisationName,
  autoCapitalize: 'words',
} as const;
