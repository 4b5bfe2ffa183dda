import {
  acceptInvitation,
  inviteMember,
  removeMember,
  resendInvitation,
  updateMember,
} from './accounts/members';
import { requireMembership } from './accounts/memberships';
import { createOrganisation, updateOrganisation } from './accounts/organisations';
import { issueToken, type Session } from './accounts/sessions';
import { requestSignIn, verifySignIn } from './accounts/signIn';
import { deleteMe, getMe, updateMe } from './accounts/users';
import { postFixReport, postLinkComment, type FixReport } from './links/linkPosts';
import { getLinkView } from './links/linkView';
import { getMedia, uploadMedia } from './media';
import { pullChanges } from './records/pullChanges';
import { pushOps } from './records/pushOps';
import { createReport, getReport } from './reports';
import { getTimestamp, type ServerState } from './state';
import type { ServerResponse } from './types';

export interface RouteRequest {
  /** Only the parameters in the route's pattern are set. */
  params: Record<'orgId' | 'membershipId' | 'reportId' | 'blobKey' | 'token' | 'pinId', string>;
  query: URLSearchParams;
  body: unknown;
}

/** Handlers keyed by `METHOD /path/:parameter`. */
export type Routes<R> = Record<string, (state: ServerState, request: R) => ServerResponse>;

function respond(status: number, body: unknown): ServerResponse {
  return { status, body };
}

function getHealth(state: ServerState): ServerResponse {
  return respond(200, { service: 'snaglens', serverTime: getTimestamp(state) });
}

export const publicRoutes: Routes<RouteRequest> = {
  'GET /healthz': getHealth,
  'GET /readyz': getHealth,
  'POST /auth/request': (state, { body }) => respond(204, requestSignIn(state, body)),
  'POST /auth/verify': (state, { body }) => respond(200, verifySignIn(state, body)),
  'POST /s/:token/comments': (state, { params, body }) =>
    respond(201, postLinkComment(state, params.token, body)),
  'POST /s/:token/pins/:pinId/fix-reports': (state, { params: { token, pinId }, body }) =>
    respond(201, postFixReport(state, token, { ...(body as FixReport), pinId })),
  'GET /s/:token': (state, { params }) => respond(200, getLinkView(state, params.token)),
};

export const authenticatedRoutes: Routes<RouteRequest & Session> = {
  'POST /auth/refresh': (state, session) => respond(200, { token: issueToken(state, session) }),
  'POST /auth/sign-out': (state, session) => {
    state.userIdBySessionId.delete(session.id);
    return { status: 204 };
  },
  'GET /me': (state, { user }) => respond(200, getMe(state, user)),
  'PATCH /me': (state, { user, body }) => respond(200, updateMe(state, user, body)),
  'DELETE /me': (state, { user }) => respond(204, deleteMe(state, user)),
  'POST /organisations': (state, { user, body }) =>
    respond(201, createOrganisation(state, user, body)),
  'PATCH /organisations/:orgId': (state, { user, params, body }) =>
    respond(200, updateOrganisation(state, user.id, params.orgId, body)),
  'GET /organisations/:orgId/members': (state, { user, params }) => {
    const { organisation } = requireMembership(state, user.id, params.orgId);
    return respond(200, organisation.records.list('members'));
  },
  'POST /organisations/:orgId/members': (state, request) =>
    respond(201, inviteMember(state, request)),
  'PATCH /organisations/:orgId/members/:membershipId': (state, request) =>
    respond(200, updateMember(state, request)),
  'DELETE /organisations/:orgId/members/:membershipId': (state, request) =>
    respond(204, removeMember(state, request)),
  'POST /organisations/:orgId/members/:membershipId/resend': (state, request) =>
    respond(200, resendInvitation(state, request)),
  'POST /invitations/:membershipId/accept': (state, request) =>
    respond(200, acceptInvitation(state, request)),
  'GET /sync': (state, { user, query }) => respond(200, pullChanges(state, user.id, query)),
  'POST /sync/ops': (state, { user, body }) => respond(200, pushOps(state, user.id, body)),
  'POST /media': (state, { user, body }) => uploadMedia(state, user.id, body),
  'GET /media/:blobKey': (state, { user, params }) => getMedia(state, user.id, params.blobKey),
  'POST /organisations/:orgId/reports': (state, { user, params, body }) =>
    respond(202, createReport(state, user.id, params.orgId, body)),
  'GET /organisations/:orgId/reports/:reportId': (state, { user, params }) =>
    respond(200, getReport(state, user.id, params.orgId, params.reportId)),
};
