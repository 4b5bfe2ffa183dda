import { FormSheet } from '@/components/common/FormSheet';
import { useActions } from '@/hooks/useWorkspace';
import type { ShareLink } from '@/types/records';

import { LinkFields } from './LinkFields';
import { getFormValues, getLinkSettings, type LinkFormValues } from './linkFormValues';

interface EditLinkSheetProps {
  isVisible: boolean;
  link: ShareLink;
  onClose: () => void;
}

export function EditLinkSheet({ link, ...sheetProps }: EditLinkSheetProps) {
  const { updateShareLink } = useActions();
  return (
    <FormSheet<LinkFormValues>
      title="Edit link"
      subtitle="Its address stays the same."
      submitLabel="Save"
      defaultValues={getFormValues(link)}
      onSubmit={(values) => updateShareLink(link.id, getLinkSettings(values))}
      {...sheetProps}
    >
      {({ control }) => <LinkFields control={control} isNew={false} />}
    </FormSheet>
  );
}
