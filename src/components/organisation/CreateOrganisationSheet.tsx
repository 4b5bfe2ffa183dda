import { TextPromptSheet } from '@/components/common/TextPromptSheet';
import { useOrganisationActions } from '@/hooks/useOrganisationActions';

import { ORGANISATION_NAME_FIELD } from './organisationNameField';

interface CreateOrganisationSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function CreateOrganisationSheet(props: CreateOrganisationSheetProps) {
  const { create } = useOrganisationActions();
  return (
    <TextPromptSheet
      title="Create organisation"
      subtitle="It has its own projects and its own team."
      submitLabel="Create"
      onSubmit={create}
      {...ORGANISATION_NAME_FIELD}
      {...props}
    />
  );
}
