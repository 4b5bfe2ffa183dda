import * as fc from 'fast-check';

import type { FakeDevice } from '../device/createFakeDevice';
import { createInMemoryServer } from '../server/inMemoryServer';
import { runScenario } from './runScenario';
import { getSimulationSettings } from './simulationSettings';
import { scenario } from './steps';

const { parameters, timeoutMs } = getSimulationSettings(100);

function createProperty(decorateDevice?: (device: FakeDevice) => FakeDevice) {
  return fc.asyncProperty(scenario, (steps) => {
    let time = Date.parse('2027-03-01T09:00:00Z');
    return runScenario(createInMemoryServer({ now: () => (time += 1) }), steps, decorateDevice);
  });
}

/** Holds back each write that `isDelayed` selects until a write that it does not select is done. */
function delayWrites(isDelayed: (keyOrPath: string) => boolean) {
  return (device: FakeDevice): FakeDevice => {
    const delayedWrites: (() => Promise<void>)[] = [];
    async function write(keyOrPath: string, run: () => Promise<void>) {
      if (isDelayed(keyOrPath)) return void delayedWrites.push(run);
      await run();
      for (const runDelayed of delayedWrites.splice(0)) await runDelayed();
    }
    const { storage, files } = device;
    return {
      ...device,
      storage: {
        ...storage,
        setItem: (key, value) => write(key, () => storage.setItem(key, value)),
      },
      files: { ...files, copyIn: (uri, path) => write(path, () => files.copyIn(uri, path)) },
    };
  };
}

describe('three phones with random actions and faults', () => {
  it(
    'converge without losing or duplicating a change',
    () => fc.assert(createProperty(), parameters),
    timeoutMs,
  );
});

describe('the simulation with a broken write order', () => {
  it.each([
    ['the cursor before the records', (key: string) => key.includes('/records/')],
    ['an op before its file', (path: string) => path.startsWith('queue/')],
  ])('fails when the phone writes %s', async (_order, isDelayed) => {
    const settings = { ...parameters, numRuns: 500, endOnFailure: true };

    const { errorInstance } = await fc.check(createProperty(delayWrites(isDelayed)), settings);

    expect(errorInstance).toHaveProperty('matcherResult');
  });
});
