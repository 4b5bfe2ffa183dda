import type * as fc from 'fast-check';

const DEFAULT_SEED = 20270111;

/** `SIMULATION_RUNS` sets the number of scenarios, and `SIMULATION_SEED` their random seed. */
export function getSimulationSettings(defaultRunCount: number) {
  const numRuns = Number(process.env.SIMULATION_RUNS ?? defaultRunCount);
  const seed = Number(process.env.SIMULATION_SEED ?? DEFAULT_SEED);
  // Without `unbiased`, fast-check favours short scenarios and the first phone.
  const parameters = { numRuns, seed, unbiased: true } satisfies fc.Parameters;
  return { parameters, timeoutMs: 180_000 + numRuns * 10_000 };
}
