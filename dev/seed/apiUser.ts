import { createApiClient, sendRequest, type ApiClient } from '@/api/client';
import type { Schemas } from '@/types/api';

import {
  buildCreateOp,
  buildUpdateOp,
  type CreatableEntity,
  type CreateFields,
  type UpdatableEntity,
  type UpdateFields,
} from '../../test/builders/ops';
import type { Collection, EntityRecord, Records } from '../../test/server/types';
import { readDemoPhoto, type DemoPhotoName } from '../demo/photos';
import { requestSignInCode } from './signInCode';

export interface ServerAddresses {
  apiUrl: string;
  inboxUrl: string;
}

export function createSeedClient(apiUrl: string, token?: string): ApiClient {
  return createApiClient({ baseUrl: apiUrl, getToken: () => token, onUnauthorised() {} });
}

/** POSTs a multipart form and returns the JSON response. Throws unless the status is 2xx. */
export async function postForm<Result>(
  url: string,
  fields: Record<string, string | Blob>,
  headers: Record<string, string> = {},
): Promise<Result> {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  const response = await fetch(url, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`POST ${url}: ${response.status} ${await response.text()}`);
  return response.json();
}

/** A signed-in user who creates data in one organisation, through the public API only. */
export class ApiUser {
  private constructor(
    readonly server: ServerAddresses,
    readonly client: ApiClient,
    readonly user: Schemas['User'],
    readonly membership: Schemas['Membership'],
  ) {}

  /** Signs in, creating the account if needed. Acts in `orgName`, else in the first organisation. */
  static async signIn(
    server: ServerAddresses,
    { email, displayName, orgName }: { email: string; displayName: string; orgName?: string },
  ): Promise<ApiUser> {
    const anonymousClient = createSeedClient(server.apiUrl);
    const code = await requestSignInCode(anonymousClient, server.inboxUrl, email);
    const { token, isNewUser } = await sendRequest(anonymousClient, 'post', '/auth/verify', {
      body: { email, code },
    });
    const client = createSeedClient(server.apiUrl, token);
    if (isNewUser) await sendRequest(client, 'patch', '/me', { body: { displayName } });
    const { user, memberships } = await sendRequest(client, 'get', '/me');
    const active = memberships.filter(({ status }) => status === 'active');
    const membership = active.find((candidate) => candidate.orgName === orgName) ?? active[0];
    if (!membership) throw new Error(`${email} has no active membership.`);
    return new ApiUser(server, client, user, membership);
  }

  get orgId(): string {
    return this.membership.orgId;
  }

  /** Returns this user, acting in the renamed organisation. */
  async renameOrganisation(name: string): Promise<ApiUser> {
    const path = { orgId: this.orgId };
    await sendRequest(this.client, 'patch', '/organisations/{orgId}', { path, body: { name } });
    return new ApiUser(this.server, this.client, this.user, { ...this.membership, orgName: name });
  }

  invite(email: string, role: Schemas['Role']) {
    return sendRequest(this.client, 'post', '/organisations/{orgId}/members', {
      path: { orgId: this.orgId },
      body: { email, role },
    });
  }

  /** Invites `invitee`, accepts as them, and returns them acting in this organisation. */
  async addMember(invitee: ApiUser, role: Schemas['Role']): Promise<ApiUser> {
    const { id } = await this.invite(invitee.user.email, role);
    const membership = await sendRequest(
      invitee.client,
      'post',
      '/invitations/{membershipId}/accept',
      {
        path: { membershipId: id },
      },
    );
    return new ApiUser(this.server, invitee.client, invitee.user, membership);
  }

  /** Pushes an op that must be applied, and returns the stored record. */
  async applyOp<E extends Schemas['Entity']>(op: Schemas['SyncOp']): Promise<EntityRecord<E>> {
    const body = { orgId: this.orgId, ops: [op] };
    const [result] = (await sendRequest(this.client, 'post', '/sync/ops', { body })).results;
    if (result?.status === 'applied') return result.record as EntityRecord<E>;
    throw new Error(`The ${op.entity} ${op.op} is ${result?.status}: ${result?.message}`);
  }

  /** `fields` needs the parent id; the other required fields have defaults. */
  create<E extends CreatableEntity>(entity: E, fields?: CreateFields<E>, timestamp?: string) {
    return this.applyOp<E>(buildCreateOp(entity, fields, timestamp));
  }

  update<E extends UpdatableEntity>(
    entity: E,
    record: { id: string; updatedAt?: string },
    fields: UpdateFields<E>,
  ) {
    return this.applyOp<E>(buildUpdateOp(entity, record, fields));
  }

  /** Returns the blob key. */
  async upload(file: Blob): Promise<string> {
    const { blobKey } = await postForm<Schemas['StoredMedia']>(
      `${this.server.apiUrl}/media`,
      { orgId: this.orgId, file },
      { Authorization: `Bearer ${this.client.getToken()}` },
    );
    return blobKey;
  }

  async createPhoto(galleryId: string, photoName: DemoPhotoName = 'kitchen-units') {
    const { file, width, height } = await readDemoPhoto(photoName);
    return this.create('photo', { galleryId, width, height, blobKey: await this.upload(file) });
  }

  /** Returns the records of the first page of a pull that are not deleted. */
  async list<C extends Collection>(collection: C): Promise<Records[C][]> {
    const page = await sendRequest(this.client, 'get', '/sync', { query: { orgId: this.orgId } });
    const records: { deleted: boolean }[] = page[collection];
    return records.filter(({ deleted }) => !deleted) as Records[C][];
  }
}
