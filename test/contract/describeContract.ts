import { describeCascades } from './cascadeContract';
import { describeConflicts } from './conflictContract';
import { ContractUser, type ContractContext, type ContractTarget } from './contractUser';
import { describeLinks } from './linkContract';
import { describeMedia } from './mediaContract';
import { describeMembers } from './memberContract';
import { describePull } from './pullContract';
import { describePush } from './pushContract';
import { describeRoles } from './roleContract';
import { describeSignIn } from './signInContract';
import { describeSnags } from './snagContract';

/** Declares the tests that the in-memory server and the Go server must both pass. */
export function describeContract(startTarget: () => ContractTarget | Promise<ContractTarget>) {
  const context = {} as ContractContext;

  beforeAll(async () => {
    const target = await startTarget();
    const owner = await ContractUser.signIn(target);
    context.target = target;
    context.owner = owner;
    context.member = await owner.addMember(await ContractUser.signIn(target), 'member');
    context.viewer = await owner.addMember(await ContractUser.signIn(target), 'viewer');
    context.outsider = await ContractUser.signIn(target);
  });

  describe('sign-in', () => describeSignIn(context));
  describe('members', () => describeMembers(context));
  describe('push', () => describePush(context));
  describe('snags', () => describeSnags(context));
  describe('conflicts', () => describeConflicts(context));
  describe('cascades', () => describeCascades(context));
  describe('roles', () => describeRoles(context));
  describe('pull', () => describePull(context));
  describe('media', () => describeMedia(context));
  describe('share links', () => describeLinks(context));
}
