import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { expectConvergence } from '@test/support/ledger/convergence';
import { pullLedger } from '@test/support/ledger/plainClient';
import { setUpTestServer } from '@test/support/setUpTestServer';
import { Simulation } from './Simulation';

const STEP_COUNT = 120;
const DEFAULT_SEED_COUNT = 12;
/** Half an hour before midnight in Dhaka, so that most runs cross into the next day. */
const START_TIME_MS = Date.parse('2026-02-28T17:30:00Z');

const { SIMULATION_SEED, SIMULATION_SEED_COUNT } = process.env;
const firstSeed = Number(SIMULATION_SEED ?? 1);
const seedCount = Number(SIMULATION_SEED_COUNT ?? (SIMULATION_SEED ? 1 : DEFAULT_SEED_COUNT));
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);

const time = { nowMs: START_TIME_MS };
const server = setUpTestServer({
  overrideDependencies: () => ({ clock: { now: () => new Date(time.nowMs) } }),
});

beforeAll(() => {
  // redux-persist logs each write that a kill interrupts.
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
});

test.each(seeds)('three phones converge and lose no change: SIMULATION_SEED=%i', async (seed) => {
  time.nowMs = START_TIME_MS;
  const account = await server.createAccount({ pin: null });
  const { cursor: initialCursor } = await pullLedger(account.api);
  const simulation = new Simulation(seed, account, time);
  const { phones, log } = simulation;
  phones.forEach((phone) => onTestFinished(() => phone.dispose()));

  await simulation.runSteps(STEP_COUNT);
  await simulation.drainNetwork();

  await expectConvergence(account.api, phones);
  const { customers, entries } = await pullLedger(account.api, initialCursor);
  const records = [...customers, ...entries];
  const rejectedNotes = phones
    .flatMap(({ ledger }) => ledger.getStatus().rejectedChanges)
    .map(({ record }) => record.note);
  expect(records).not.toHaveLength(0);
  expect(log.listLostChanges(records, rejectedNotes)).toEqual([]);
  expect(records.filter(({ updatedAt }) => Date.parse(updatedAt) > time.nowMs)).toEqual([]);
});
