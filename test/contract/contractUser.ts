import { randomUUID } from 'node:crypto';

import type { AxiosInstance, AxiosResponse } from 'axios';

import { buildCreateOp, type CreatableEntity, type CreateFields } from '../builders/ops';
import type { Collection, EntityRecord, Records, Schemas } from '../server/types';
import { parseInput } from '../server/validation';
import type { SignInMail } from '../support/signInMail';

/** A server under test. `http` must resolve for every status. */
export interface ContractTarget {
  http: AxiosInstance;
  inbox: { getSignInMail: (email: string) => SignInMail | Promise<SignInMail> };
}

export const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

/** Returns the body of a successful response, which must conform to the named OpenAPI schema. */
export function parseResponse<N extends keyof Schemas>(name: N, response: AxiosResponse) {
  const describeFailure = (reason: string) =>
    new Error(`${response.config.url}: ${reason}; body ${JSON.stringify(response.data)}`);
  if (response.status >= 300) throw describeFailure(`status ${response.status}`);
  return parseInput(name, response.data, describeFailure);
}

export function expectError(response: AxiosResponse, status: number, code: Schemas['ErrorCode']) {
  expect(response).toMatchObject({ status, data: { code, message: expect.any(String) } });
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function requestSignInMail({ http, inbox }: ContractTarget, email: string) {
  expect((await http.post('/auth/request', { email })).status).toBe(204);
  return inbox.getSignInMail(email);
}

/** A signed-in user acting in one organisation, through the HTTP API only. */
export class ContractUser {
  constructor(
    private readonly http: AxiosInstance,
    readonly session: Schemas['SignInResult'],
    readonly orgId: string,
  ) {}

  /** Signs a new user in; they act in their personal organisation. */
  static async signIn(target: ContractTarget): Promise<ContractUser> {
    const email = generateEmail();
    const { code } = await requestSignInMail(target, email);
    const response = await target.http.post('/auth/verify', { email, code });
    const user = new ContractUser(target.http, parseResponse('SignInResult', response), '');
    const { memberships } = await user.getMe();
    return user.switchOrganisation(memberships[0]?.orgId ?? '');
  }

  get userId(): string {
    return this.session.user.id;
  }

  switchOrganisation(orgId: string): ContractUser {
    return new ContractUser(this.http, this.session, orgId);
  }

  sendRequest(method: string, url: string, data?: unknown, params?: object) {
    const headers = { Authorization: `Bearer ${this.session.token}` };
    return this.http.request({ method, url, data, params, headers });
  }

  async getMe() {
    return parseResponse('Me', await this.sendRequest('get', '/me'));
  }

  /** Returns this user acting as the only member of a new organisation. */
  async createOrganisation(): Promise<ContractUser> {
    const response = await this.sendRequest('post', '/organisations', { name: 'Hale Build' });
    return this.switchOrganisation(parseResponse('Organisation', response).id);
  }

  sendInvitation(email: string, role: Schemas['Role']) {
    return this.sendRequest('post', `/organisations/${this.orgId}/members`, { email, role });
  }

  /** Invites `invitee`, accepts as them, and returns them acting in this organisation. */
  async addMember(invitee: ContractUser, role: Schemas['Role']): Promise<ContractUser> {
    const invitation = await this.sendInvitation(invitee.session.user.email, role);
    const url = `/invitations/${parseResponse('Member', invitation).id}/accept`;
    parseResponse('Membership', await invitee.sendRequest('post', url));
    return invitee.switchOrganisation(this.orgId);
  }

  async getMembershipUrl(): Promise<string> {
    const { memberships } = await this.getMe();
    const membership = memberships.find(({ orgId }) => orgId === this.orgId);
    return `/organisations/${this.orgId}/members/${membership?.id}`;
  }

  async pushOps(ops: Schemas['SyncOp'][]) {
    const response = await this.sendRequest('post', '/sync/ops', { orgId: this.orgId, ops });
    return parseResponse('PushResult', response).results;
  }

  async pushOp(op: Schemas['SyncOp']): Promise<Schemas['OpResult']> {
    const [result] = await this.pushOps([op]);
    if (!result) throw new Error(`The push returned no result for op ${op.id}`);
    return result;
  }

  /** Pushes an op that must be applied, and returns the stored record. */
  async applyOp<E extends Schemas['Entity']>(op: Schemas['SyncOp']): Promise<EntityRecord<E>> {
    const result = await this.pushOp(op);
    if (result.status !== 'applied') {
      throw new Error(`The ${op.entity} ${op.op} is ${result.status}: ${result.message}`);
    }
    return result.record as EntityRecord<E>;
  }

  createRecord<E extends CreatableEntity>(entity: E, fields?: CreateFields<E>) {
    return this.applyOp<E>(buildCreateOp(entity, fields));
  }

  async createPhoto(galleryId: string) {
    return this.createRecord('photo', { galleryId, blobKey: await this.uploadBlob() });
  }

  async createPinWithAncestors() {
    const project = await this.createRecord('project');
    const gallery = await this.createRecord('gallery', { projectId: project.id });
    const photo = await this.createPhoto(gallery.id);
    return { project, gallery, photo, pin: await this.createRecord('pin', { photoId: photo.id }) };
  }

  async pullPage(params: { since?: string; limit?: number } = {}) {
    const query = { orgId: this.orgId, ...params };
    return parseResponse('SyncPage', await this.sendRequest('get', '/sync', undefined, query));
  }

  /** Returns the records that are not deleted, in `serverChangedAt` order. */
  async pullRecords<C extends Collection>(collection: C): Promise<Records[C][]> {
    const records: { deleted: boolean }[] = (await this.pullPage())[collection];
    return records.filter((record) => !record.deleted) as Records[C][];
  }

  async pullRecord<C extends Collection>(collection: C, id: string) {
    return (await this.pullRecords(collection)).find((record) => record.id === id);
  }

  sendFile(
    bytes: Uint8Array,
    part: { uploadId?: string; offset?: number; totalSize?: number } = {},
  ) {
    const form = new FormData();
    for (const [name, value] of Object.entries({ orgId: this.orgId, ...part })) {
      form.append(name, String(value));
    }
    form.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
    return this.sendRequest('post', '/media', form);
  }

  async uploadBlob(bytes: Uint8Array = ONE_PIXEL_PNG): Promise<string> {
    return parseResponse('StoredMedia', await this.sendFile(bytes)).blobKey;
  }
}

/** Filled in before the first test. The tests share the team, and each creates its own records. */
export interface ContractContext {
  target: ContractTarget;
  owner: ContractUser;
  member: ContractUser;
  viewer: ContractUser;
  /** The owner of another organisation. */
  outsider: ContractUser;
}
