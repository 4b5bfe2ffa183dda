import { useOrganisationActions } from './useOrganisationActions';
import { useCurrentMembership } from './useSession';

const DEFAULT_ORGANISATION_NAME = 'My organisation';

/** Lets an owner name the organisation from a form whose result other people will see. */
export function useCompanyNamePrompt() {
  const { orgId, orgName, role } = useCurrentMembership();
  const { update } = useOrganisationActions();
  return {
    isNeeded: role === 'owner' && orgName === DEFAULT_ORGANISATION_NAME,
    /** Does nothing for a blank name. Needs a connection. */
    async save(companyName: string) {
      if (companyName !== '') await update(orgId, { name: companyName });
    },
  };
}
