import { ApiUser, type ServerAddresses } from '../seed/apiUser';
import { DEMO_LINK_LABELS, seedLinks, seedSignOff } from './seedHandover';
import { seedProjects } from './seedProjects';
import { DEMO_ORGANISATION_NAME, DEMO_TEAM, getDemoEmail } from './team';

export type Demo = Awaited<ReturnType<typeof seedDemo>>;

/**
 * Creates the demo organisation unless it exists, and returns its users and link URLs. Another
 * `emailDomain` gives an independent copy.
 */
export async function seedDemo(server: ServerAddresses, emailDomain?: string) {
  const signIn = ({ displayName }: { displayName: string }) =>
    ApiUser.signIn(server, {
      email: getDemoEmail(displayName, emailDomain),
      displayName,
      orgName: DEMO_ORGANISATION_NAME,
    });
  let owner = await signIn(DEMO_TEAM[0]);
  let member = await signIn(DEMO_TEAM[1]);
  let viewer = await signIn(DEMO_TEAM[2]);

  // The owner's team outlasts a rename of the organisation, so it marks an earlier seeding.
  if ((await owner.list('members')).length === 1) {
    owner = await owner.renameOrganisation(DEMO_ORGANISATION_NAME);
    member = await owner.addMember(member, 'member');
    await owner.addMember(await signIn({ displayName: 'Ania Kowalska' }), 'member');
    viewer = await owner.addMember(viewer, 'viewer');
    await owner.invite(getDemoEmail('Ben', emailDomain), 'member');
    await seedProjects({ owner, member });
    await seedSignOff(owner);
    await seedLinks(owner);
  }

  const links = await owner.list('shareLinks');
  const findLinkUrl = (label: string) => links.find((link) => link.label === label)?.url ?? '';
  return {
    owner,
    member,
    viewer,
    clientLinkUrl: findLinkUrl(DEMO_LINK_LABELS.client),
    tradeLinkUrl: findLinkUrl(DEMO_LINK_LABELS.trade),
    revokedLinkUrl: findLinkUrl(DEMO_LINK_LABELS.revoked),
  };
}
