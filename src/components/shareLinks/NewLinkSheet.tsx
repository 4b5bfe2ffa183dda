import { FormSheet } from '@/components/common/FormSheet';
import { showToast } from '@/components/common/Toast';
import { CompanyNameField } from '@/components/organisation/CompanyNameField';
import { useCompanyNamePrompt } from '@/hooks/useCompanyNamePrompt';
import { useActions } from '@/hooks/useWorkspace';
import type { HandoverScope } from '@/store/actions/handoverActions';

import { LinkFields } from './LinkFields';
import { getLinkSettings, NEW_LINK_VALUES, type LinkFormValues } from './linkFormValues';

interface NewLinkSheetProps {
  isVisible: boolean;
  scope: HandoverScope;
  scopeName: string;
  onClose: () => void;
}

export function NewLinkSheet({ scope, scopeName, ...sheetProps }: NewLinkSheetProps) {
  const { createShareLink } = useActions();
  const companyNamePrompt = useCompanyNamePrompt();

  async function createLink(values: LinkFormValues) {
    await createShareLink({
      ...scope,
      ...getLinkSettings(values),
      expiresAt: values.expiresAt ?? undefined,
      trade: (values.audience === 'trade' && values.trade) || undefined,
    });
    // The name needs a connection and the link does not, so the link never waits for it.
    companyNamePrompt
      .save(values.companyName)
      .catch(() =>
        showToast(
          "The link is saved, but your company name isn't. Set it in Account when you have signal.",
          { type: 'error' },
        ),
      );
  }

  return (
    <FormSheet<LinkFormValues>
      title="New link"
      subtitle={`${scopeName} · no account needed`}
      submitLabel="Create link"
      defaultValues={NEW_LINK_VALUES}
      onSubmit={createLink}
      {...sheetProps}
    >
      {({ control }) => (
        <>
          <LinkFields control={control} isNew />
          <CompanyNameField control={control} name="companyName" />
        </>
      )}
    </FormSheet>
  );
}
