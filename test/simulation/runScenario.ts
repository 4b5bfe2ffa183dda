import type { AxiosResponse } from 'axios';

import { listShareLinks } from '@/store/selectors/children';
import { countSnags, listSnags } from '@/store/selectors/snags';
import { isCreateOf } from '@/sync/ops';
import type { Role } from '@/types/api';
import { UserFacingError } from '@/utils/describeError';

import {
  dropRequest,
  dropResponse,
  respondWith,
  type Interceptor,
  type TestPhone,
  type TestPhoneOptions,
} from '../builders/testPhone';
import { ChangeLedger } from './changeLedger';
import { expectConvergence, expectNoDuplicates, expectNoLostChange } from './invariants';
import {
  createTeam,
  type SimulatedTeam,
  type SimulationServer,
  type TeamMember,
} from './simulatedTeam';
import type { Fault, Step } from './steps';
import {
  NoCandidate,
  pickItem,
  pickVisibleId,
  USER_ACTIONS,
  type UserActionName,
} from './userActions';

const DAY_MS = 24 * 60 * 60 * 1000;
const LONGEST_BACKOFF_MS = 10 * 60 * 1000;
const ROLES: readonly Role[] = ['owner', 'member', 'viewer', 'member'];

const FAULT_INTERCEPTORS: Record<Fault, Interceptor> = {
  lostRequest: dropRequest,
  lostResponse: dropResponse,
  serverError: respondWith(500, { code: 'internal', message: 'Injected fault' }),
  proxyPage: respondWith(403, '<html>Blocked</html>'),
  rateLimit: respondWith(
    429,
    { code: 'rateLimited', message: 'Injected' },
    { 'retry-after': '30' },
  ),
};

class Simulation {
  private readonly team: SimulatedTeam;
  private readonly ledger = new ChangeLedger();
  private readonly pendingFaults = new Map<TestPhone, (Fault | undefined)[]>();
  private readonly backgroundCycles: Promise<void>[] = [];
  private markerCount = 0;

  constructor(team: SimulatedTeam) {
    this.team = team;
    for (const { phone } of team.members) {
      phone.interceptor = (request, send) => {
        const sendAndObserve = async (): Promise<AxiosResponse> => {
          const response = await send();
          if (request.url === '/sync/ops') this.ledger.observePush(request.data, response);
          return response;
        };
        const fault = this.pendingFaults.get(phone)?.shift();
        return fault ? FAULT_INTERCEPTORS[fault](request, sendAndObserve) : sendAndObserve();
      };
    }
  }

  async runStep(step: Step): Promise<void> {
    const member = pickItem(this.team.members, step.phoneIndex);
    const { phone } = member;
    if (phone.isKilled) await this.restart(phone);
    try {
      await this.applyStep(step, member);
    } catch (error) {
      const isExpected = error instanceof NoCandidate || error instanceof UserFacingError;
      if (!isExpected) throw error;
    }
    this.ledger.observeQueue(phone.store.queue.list());
    // Screens read these after each change, so a stale cached value would outlive the scenario.
    countSnags(phone.store.view, undefined);
    listSnags(phone.store.view, undefined);
  }

  /** Ends every fault, lets the phones sync, and checks the invariants. */
  async finish(): Promise<void> {
    const phones = this.team.members.map(({ phone }) => phone);
    await Promise.all(this.backgroundCycles);
    this.pendingFaults.clear();
    for (const member of this.team.members) {
      if (member.phone.isKilled) await this.restart(member.phone);
      member.phone.killAfterWrites(Infinity);
      member.phone.disk.isFull = false;
      if (!member.isMember) await this.toggleMembership(member);
    }
    for (const phone of phones) {
      // This is later than any back-off that a scenario can start.
      phone.clockSkewMs = 3 * DAY_MS;
      await phone.sync();
      // An op that is not rejected is still shown, so the phones agree only after its retry.
      while (phone.issues.some((issue) => !issue.isRejected)) {
        const issue = pickItem(
          phone.issues.filter(({ isRejected }) => !isRejected),
          0,
        );
        expect(issue.reason).not.toBe('fileMissing');
        await phone.workspace.issueActions.retry(issue);
        await phone.sync();
      }
    }
    await expectConvergence(this.team);
    for (const phone of phones) await this.restart(phone);
    await expectConvergence(this.team);
    await expectNoLostChange(this.team, this.ledger);
    await expectNoDuplicates(this.team, this.ledger);
  }

  private async applyStep(step: Step, member: TeamMember): Promise<unknown> {
    const { phone } = member;
    switch (step.type) {
      case 'userAction':
        return this.runUserAction(phone, step.name, step.choice);
      case 'sync':
        this.pendingFaults.set(phone, [...step.faults]);
        return step.isInBackground ? this.backgroundCycles.push(phone.sync()) : phone.sync();
      case 'killAfterWrites':
        return phone.killAfterWrites(step.choice % 16);
      case 'restart':
        return this.restart(phone);
      case 'fillStorage':
        return (phone.disk.isFull = !phone.disk.isFull);
      case 'skewClock':
        return (phone.clockSkewMs = pickItem([-DAY_MS, 0, DAY_MS], step.choice));
      case 'advanceTime':
        return (phone.clockSkewMs += LONGEST_BACKOFF_MS);
      case 'changeRole':
        return this.changeRole(member, pickItem(ROLES, step.choice));
      case 'toggleMembership':
        return this.toggleMembership(member);
      case 'postThroughLink':
        return this.postThroughLink(phone, step.choice);
      case 'recoverIssue':
        return this.recoverIssue(phone, step.choice);
    }
  }

  private async restart(phone: TestPhone): Promise<void> {
    phone.disk.isFull = false;
    await phone.restart();
    this.ledger.observeQueue(phone.store.queue.list());
  }

  private async runUserAction(phone: TestPhone, name: UserActionName, choice: number) {
    const marker = `marker-${(this.markerCount += 1)}`;
    const recordId = await USER_ACTIONS[name]({
      phone,
      actions: phone.actions,
      choice,
      marker,
      pickId: (type) => pickVisibleId(phone, type, choice),
      announceDeletion: (id) => (this.ledger.deletedRecordIds.add(id), id),
    });
    if (recordId) this.ledger.markersByRecordId.set(recordId, marker);
  }

  private async recoverIssue(phone: TestPhone, choice: number): Promise<void> {
    const { issueActions } = phone.workspace;
    const issue = pickItem(phone.issues, choice);
    if (!issue.canAddToGallery) return issueActions.retryAll();

    const target = { orgId: issue.orgId, galleryId: pickVisibleId(phone, 'gallery', choice) };
    const issueOpIds = [issue, ...issue.dependants].map(({ id }) => id);
    const issueOps = phone.store.queue.list().filter((op) => issueOpIds.includes(op.id));
    const knownOpCount = this.ledger.savedOps.size;
    await issueActions.addToGallery(issue, target).catch(() => this.restart(phone));
    this.ledger.observeQueue(phone.store.queue.list());
    if (this.ledger.savedOps.size > knownOpCount) {
      this.ledger.withdrawOps(issueOps, (op) => isCreateOf(op, 'photo'));
    }
  }

  private async changeRole({ user, isMember }: TeamMember, role: Role): Promise<void> {
    if (!isMember) return;
    await this.team.administrator.sendRequest('patch', await user.getMembershipUrl(), { role });
  }

  private async toggleMembership(member: TeamMember): Promise<void> {
    const { administrator } = this.team;
    if (member.isMember)
      await administrator.sendRequest('delete', await member.user.getMembershipUrl());
    else await administrator.addMember(member.user, 'member');
    member.isMember = !member.isMember;
  }

  /** The server may refuse the post, for example if the pin is outside the link's scope. */
  private async postThroughLink(phone: TestPhone, choice: number): Promise<void> {
    const links = listShareLinks(phone.store.view).filter((link) => link.token);
    const linkUrl = `/s/${pickItem(links, choice).token}`;
    const pinId = pickVisibleId(phone, 'pin', choice);
    const comment = { name: 'Client', text: `comment-${(this.markerCount += 1)}` };
    const fixReport = new FormData();
    fixReport.append('name', 'Trade');
    const { status } = await pickItem(
      [
        () => this.team.http.post(`${linkUrl}/comments`, comment),
        () => this.team.http.post(`${linkUrl}/comments`, { ...comment, pinId }),
        () => this.team.http.post(`${linkUrl}/pins/${pinId}/fix-reports`, fixReport),
      ],
      choice,
    )();
    expect(status).toBeLessThan(500);
  }
}

/** Runs `steps` on three phones in a new organisation. Rejects if an invariant is broken. */
export async function runScenario(
  server: SimulationServer,
  steps: readonly Step[],
  decorateDevice?: TestPhoneOptions['decorateDevice'],
): Promise<void> {
  const simulation = new Simulation(await createTeam(server, decorateDevice));
  for (const step of steps) await simulation.runStep(step);
  await simulation.finish();
}
