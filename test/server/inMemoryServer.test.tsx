// A .tsx test, so that it runs under the native presets, as the screen tests that use it do.
import { create } from 'axios';
import { jwtDecode } from 'jwt-decode';

import { createSeeder } from '../builders/seedRecords';
import { buildCreateOp } from '../builders/ops';
import { createInMemoryServer } from './inMemoryServer';

const DAY_MS = 24 * 60 * 60 * 1000;

function createFixture() {
  const clock = { nowMs: Date.parse('2026-03-02T09:00:00Z') };
  const server = createInMemoryServer({ now: () => clock.nowMs });
  const account = server.createAccount();
  const client = create({
    adapter: server.adapter,
    headers: { Authorization: `Bearer ${account.token}` },
  });
  return { clock, server, account, client, seed: createSeeder(server, account) };
}

describe('the in-memory server', () => {
  it('serves seeded records through the adapter', async () => {
    const { client, account, seed } = createFixture();
    const { pin } = seed.createPinWithAncestors();

    const response = await client.get('/sync', { params: { orgId: account.orgId } });

    expect(response.data.pins).toEqual([pin]);
  });

  it('seeds identical records on every run', () => {
    expect(createFixture().seed.createPinWithAncestors()).toEqual(
      createFixture().seed.createPinWithAncestors(),
    );
  });

  it('fails requests with a network error while offline', async () => {
    const { server, client } = createFixture();
    server.switches.isOffline = true;

    await expect(client.get('/healthz')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  it('times a request out when the delay exceeds its timeout', async () => {
    const { server, client } = createFixture();
    server.switches.delayMs = 60_000;

    await expect(client.get('/me', { timeout: 1 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
  });

  it('refuses writes while the 403 switch is on', async () => {
    const { server, client, account } = createFixture();
    server.switches.isForbidden = true;

    await expect(client.post('/sync/ops', { orgId: account.orgId, ops: [] })).rejects.toMatchObject(
      { response: { status: 403, data: { code: 'forbidden' } } },
    );
  });

  it('skips the ops that follow an injected error', async () => {
    const { server, client, account } = createFixture();
    server.switches.getInjectedOpStatus = () => 'error';
    const ops = [buildCreateOp('project'), buildCreateOp('project')];

    const response = await client.post('/sync/ops', { orgId: account.orgId, ops });

    expect(response.data.results).toMatchObject([{ status: 'error' }, { status: 'skipped' }]);
  });

  it('refuses a token once the injected clock reaches its decoded expiry', async () => {
    const { clock, client, account } = createFixture();
    clock.nowMs += 30 * DAY_MS;

    expect(jwtDecode(account.token).exp).toBe(clock.nowMs / 1000);
    await expect(client.get('/me')).rejects.toMatchObject({ response: { status: 401 } });
  });

  it('notifies only the members of a changed organisation', () => {
    const { server, account, seed } = createFixture();
    const outsider = server.createAccount();
    const notifiedEmails: string[] = [];
    for (const { token, user } of [account, outsider]) {
      server.subscribeToChanges(token, () => notifiedEmails.push(user.email));
    }

    seed.createProject();

    expect(notifiedEmails).toEqual([account.user.email]);
  });

  it('returns the configured outcome for a report job', async () => {
    const { server, client, account, seed } = createFixture();
    const url = `/organisations/${account.orgId}/reports`;
    const job = await client.post(url, { format: 'pdf', projectId: seed.createProject().id });
    server.setReportOutcome('failed');

    const response = await client.get(`${url}/${job.data.id}`);

    expect(response.data.status).toBe('failed');
  });
});
