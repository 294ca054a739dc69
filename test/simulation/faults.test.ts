import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { listViolations } from './invariants';
import { Organization } from './organization';
import { type ServerApi, startServer } from './serverApi';
import { Simulation } from './simulation';
import { stepSequence } from './steps';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const HISTORY_COUNT = Number(process.env.SIMULATION_HISTORIES ?? 6);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const CONVERGENCE_TIMEOUT_MS = 30_000;

let server: ServerApi;

beforeAll(async () => {
  // A killed process logs that its clean-up failed.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  server = await startServer();
}, 180_000);
afterAll(() => server.stop(), 60_000);

async function waitForConvergence(simulation: Simulation): Promise<string[]> {
  const deadline = Date.now() + CONVERGENCE_TIMEOUT_MS;
  for (;;) {
    const violations = await listViolations(simulation);
    if (violations.length === 0 || Date.now() > deadline) return violations;
    await setTimeout(100);
  }
}

it(
  'loses no saved entry in any history of faults',
  async () => {
    const property = fc.asyncProperty(stepSequence, async (steps) => {
      const simulation = new Simulation(server, new Organization(server, await server.createAccount({})));
      try {
        await simulation.start();
        for (const step of steps) await simulation.runStep(step);

        await simulation.restoreConnectivity();
        expect(await waitForConvergence(simulation)).toEqual([]);

        await simulation.drainQueues();
        expect(await waitForConvergence(simulation)).toEqual([]);
      } finally {
        await simulation.close();
      }
    });
    await fc.assert(property, { numRuns: HISTORY_COUNT, seed: SEED, endOnFailure: true, includeErrorInReport: true });
  },
  HISTORY_COUNT * 60_000,
);
