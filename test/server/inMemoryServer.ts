import { parseSignInMail } from '../support/signInMail';
import { deleteMember, findActiveMember, saveActiveMember } from './accounts/memberships';
import { createOrganisation } from './accounts/organisations';
import { createSession, requireSession } from './accounts/sessions';
import { DEFAULT_ORGANISATION } from './accounts/signIn';
import { createUser, findUserByEmail, getMe } from './accounts/users';
import { createAxiosAdapter } from './axiosAdapter';
import { handleRequest } from './handleRequest';
import {
  postFixReport,
  postLinkComment,
  type FixReport,
  type LinkComment,
} from './links/linkPosts';
import { storeBlob } from './media';
import { pushOps } from './records/pushOps';
import { BASE_URL, createState, generateId, type Organisation, type ServerState } from './state';
import type { Account, Collection, Schemas, ServerRequest } from './types';

export type { Account };
export type InMemoryServer = ReturnType<typeof createInMemoryServer>;

export interface AccountOptions {
  /** The address of an existing user signs that user in again. */
  email?: string;
  displayName?: string;
  /** Joins this organisation. Without it, the user owns a new "My organisation". */
  orgId?: string;
  /** Defaults to `member` with `orgId`, and to `owner` without it. */
  role?: Schemas['Role'];
}

function getOrganisation(state: ServerState, orgId: string): Organisation {
  const organisation = state.organisations.get(orgId);
  if (!organisation) throw new Error(`No organisation has orgId ${orgId}`);
  return organisation;
}

function createAccount(state: ServerState, options: AccountOptions): Account {
  const email = options.email ?? `user${state.users.size + 1}@example.com`;
  const user = findUserByEmail(state, email) ?? createUser(state, email, options.displayName);
  const orgId = options.orgId ?? createOrganisation(state, user, DEFAULT_ORGANISATION).id;
  const organisation = getOrganisation(state, orgId);
  const existingMember = findActiveMember(organisation, user.id);
  const member = saveActiveMember(organisation, user, {
    id: existingMember?.id ?? generateId(state),
    role: options.role ?? existingMember?.role ?? 'member',
  });
  return { token: createSession(state, user), user, orgId, membershipId: member.id };
}

function applyOps(state: ServerState, { user, orgId }: Account, ops: Schemas['SyncOp'][]) {
  const { results } = pushOps(state, user.id, { orgId, ops });
  const failure = results.find((result) => result.status !== 'applied');
  if (failure) throw new Error(`Op ${failure.opId} is ${failure.status}: ${failure.message}`);
  return results;
}

function notifySubscribers(state: ServerState): void {
  const orgIds = [...state.changedOrgIds];
  state.changedOrgIds.clear();
  for (const orgId of orgIds) {
    const organisation = state.organisations.get(orgId);
    for (const { userId, listener } of state.subscribers) {
      if (organisation && findActiveMember(organisation, userId)) listener({ orgId });
    }
  }
}

/**
 * Creates a deterministic, in-process implementation of the API. The helpers beside `adapter` and
 * `handleRequest` act directly on its state, so the offline, delay and 403 switches do not apply.
 */
export function createInMemoryServer({ now = () => Date.now() }: { now?: () => number } = {}) {
  const state = createState(now);

  function withNotifications<A extends unknown[], R>(write: (...args: A) => R) {
    return (...args: A): R => {
      const result = write(...args);
      notifySubscribers(state);
      return result;
    };
  }

  const handle = withNotifications((request: ServerRequest) => handleRequest(state, request));

  return {
    baseUrl: BASE_URL,
    now,
    switches: state.switches,
    adapter: createAxiosAdapter(handle, state.switches),
    handleRequest: handle,
    inbox: {
      listMail: (email: string) => state.sentMail.filter((mail) => mail.to === email),
      getSignInMail: (email: string) => parseSignInMail([...state.sentMail].reverse(), email),
    },
    generateId: () => generateId(state),

    createAccount: withNotifications((options: AccountOptions = {}) =>
      createAccount(state, options),
    ),
    getMe: ({ token }: Account) => getMe(state, requireSession(state, token).user),
    /** Also restores a removed membership. The last-owner rule does not apply. */
    setRole: withNotifications(({ orgId, user, membershipId }: Account, role: Schemas['Role']) => {
      saveActiveMember(getOrganisation(state, orgId), user, { id: membershipId, role });
    }),
    removeMember: withNotifications(({ orgId, membershipId }: Account) =>
      deleteMember(getOrganisation(state, orgId), membershipId),
    ),
    /** Ends every session of the user, so their next request gets 401. */
    revokeSessions: ({ user }: Account) => {
      for (const [sessionId, userId] of state.userIdBySessionId) {
        if (userId === user.id) state.userIdBySessionId.delete(sessionId);
      }
    },

    /** Throws unless every op is applied. */
    applyOps: withNotifications((account: Account, ops: Schemas['SyncOp'][]) =>
      applyOps(state, account, ops),
    ),
    /** Returns the records that are not deleted, in creation order. */
    listRecords: <C extends Collection>(orgId: string, collection: C) =>
      getOrganisation(state, orgId).records.list(collection),
    storeBlob: (orgId: string, bytes = new Uint8Array(1)) => storeBlob(state, orgId, bytes),
    readBlob: (blobKey: string) => state.blobs.get(blobKey)?.bytes,
    deleteBlob: (blobKey: string) => state.blobs.delete(blobKey),

    /** The in-process equivalent of `GET /sync/changes`. Returns the unsubscribe function. */
    subscribeToChanges: (
      token: string,
      listener: (change: Schemas['ChangeNotification']) => void,
    ) => {
      const subscriber = { userId: requireSession(state, token).user.id, listener };
      state.subscribers.add(subscriber);
      return () => void state.subscribers.delete(subscriber);
    },
    /** Sets the status that polling returns for every report job. The default is `done`. */
    setReportOutcome: (status: Schemas['ReportStatus']) => {
      state.reportOutcome = status;
    },
    postLinkComment: withNotifications((token: string, comment: LinkComment) =>
      postLinkComment(state, token, comment),
    ),
    postFixReport: withNotifications((token: string, report: FixReport) =>
      postFixReport(state, token, report),
    ),
  };
}
