import { create } from 'axios';

import { startGoServer, type GoServer } from '../support/startGoServer';
import { describeContract } from './describeContract';

let server: GoServer | undefined;

describeContract(async () => {
  server = await startGoServer({ hasProductionLimits: true });
  return { http: create({ baseURL: server.apiUrl, validateStatus: null }), inbox: server.inbox };
});

afterAll(() => server?.stop());
