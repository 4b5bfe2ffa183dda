import { randomUUID } from 'node:crypto';

import { create as createAxios, type AxiosAdapter } from 'axios';

import type { Role } from '@/types/api';

import { TestPhone, type TestPhoneOptions } from '../builders/testPhone';
import { ContractUser, type ContractTarget } from '../contract/contractUser';

export interface SimulationServer {
  baseUrl: string;
  adapter: AxiosAdapter;
  inbox: ContractTarget['inbox'];
  now(): number;
}

export interface TeamMember {
  user: ContractUser;
  phone: TestPhone;
  isMember: boolean;
}

export type SimulatedTeam = Awaited<ReturnType<typeof createTeam>>;

const INITIAL_ROLES: readonly Role[] = ['owner', 'owner', 'member'];
/** Small pages put children before their parents and restarts between pages. */
const PAGE_SIZES = [undefined, 3, 10];

/** Ids rise in creation order, so a seed repeats, and differ between runs on one server. */
function createIdGenerator(): () => string {
  const prefix = randomUUID().slice(0, -12);
  let lastNumber = 0;
  return () => prefix + String((lastNumber += 1)).padStart(12, '0');
}

/** Three synced phones in a new organisation, whose `administrator` is an owner without one. */
export async function createTeam(
  server: SimulationServer,
  decorateDevice?: TestPhoneOptions['decorateDevice'],
) {
  const http = createAxios({
    baseURL: server.baseUrl,
    adapter: server.adapter,
    validateStatus: null,
  });
  const target = { http, inbox: server.inbox };
  const administrator = await ContractUser.signIn(target);
  const { project } = await administrator.createPinWithAncestors();
  await administrator.createRecord('gallery', { projectId: project.id });

  const createId = createIdGenerator();
  const members: TeamMember[] = [];
  for (const [index, role] of INITIAL_ROLES.entries()) {
    const user = await administrator.addMember(await ContractUser.signIn(target), role);
    const account = { ...user.session, orgId: user.orgId };
    const phone = new TestPhone({
      server,
      account,
      createId,
      decorateDevice,
      pageSize: PAGE_SIZES[index],
    });
    await phone.sync();
    members.push({ user, phone, isMember: true });
  }
  return { http, administrator, members };
}
