import { getAdapter } from 'axios';
import * as fc from 'fast-check';

import { startGoServer, type GoServer } from '../support/startGoServer';
import { runScenario } from './runScenario';
import { getSimulationSettings } from './simulationSettings';
import { scenario } from './steps';

const { parameters, timeoutMs } = getSimulationSettings(10);
let goServer: GoServer;

beforeAll(async () => {
  goServer = await startGoServer();
});

afterAll(() => goServer.stop());

it(
  'converges on the Go server without losing or duplicating a change',
  async () => {
    const { apiUrl: baseUrl, inbox } = goServer;
    const server = { baseUrl, inbox, adapter: getAdapter('http'), now: () => Date.now() };
    const property = fc.asyncProperty(scenario, (steps) => runScenario(server, steps));

    // Real request timing differs between runs, so shrinking would not repeat a failure.
    await fc.assert(property, { ...parameters, endOnFailure: true });
  },
  timeoutMs,
);
