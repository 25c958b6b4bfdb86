import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import { signIn } from '../../dev/stack/signIn';
import { startTemporaryStack, type Stack } from '../../dev/stack/startStack';
import { createApiClient, type ApiClient } from '../../src/shared/api';
import { Workshop } from '../support/Workshop';
import { checkScenario, type ChangeCounts } from './checkScenario';
import { Scenario } from './Scenario';

const PHONE_COUNT = 3;
const PRODUCT_COUNT = 3;
/** Seeds that run at the same time, each in a department of its own. */
const BATCH_SIZE = 4;
/** The API is killed and restarted during one batch in this many. */
const API_RESTART_PERIOD = 5;
const API_RESTART_DELAY_MS = 700;

async function startScenario(
  stack: Stack,
  workshop: Workshop,
  seed: number,
): Promise<Scenario> {
  const employee = await workshop.createEmployee();
  const supervisors = await Promise.all(
    Array.from({ length: PHONE_COUNT }, async () =>
      signIn(stack, (await workshop.createUser('supervisor')).email),
    ),
  );
  const rows = await workshop.createProducts(PRODUCT_COUNT);
  const scenario = new Scenario(
    seed,
    rows.map(row => row.id),
    {
      supervisors,
      employees: [employee, await workshop.createEmployee()],
      worker: await workshop.getWorker(employee),
    },
  );
  await scenario.start(stack.apiUrl);
  return scenario;
}

async function restartApi({ api }: Stack): Promise<void> {
  await delay(API_RESTART_DELAY_MS);
  await api.stop('SIGKILL');
  await api.start();
}

async function runBatch(
  stack: Stack,
  client: ApiClient,
  seeds: number[],
  restartsApi: boolean,
): Promise<ChangeCounts[]> {
  const runs = await Promise.all(
    seeds.map(async seed => {
      const workshop = await Workshop.create(stack, client);
      return { workshop, scenario: await startScenario(stack, workshop, seed) };
    }),
  );
  await Promise.all([
    ...runs.map(({ scenario }) => scenario.runSteps()),
    restartsApi && restartApi(stack),
  ]);
  return Promise.all(
    runs.map(async ({ workshop, scenario }) => {
      await scenario.waitUntilSynced();
      const counts = await checkScenario(scenario, client);
      await scenario.stop();
      await workshop.disconnectWorkers();
      return counts;
    }),
  );
}

async function runSeeds(firstSeed: number, seedCount: number): Promise<void> {
  const stack = await startTemporaryStack({ seed: 'admin' });
  const client = createApiClient({
    serverUrl: stack.apiUrl,
    token: stack.adminToken,
  });
  const seeds = Array.from(
    { length: seedCount },
    (_, index) => firstSeed + index,
  );
  const results: ChangeCounts[] = [];
  try {
    for (const [index, batch] of chunk(seeds, BATCH_SIZE).entries()) {
      const restartsApi = index % API_RESTART_PERIOD === 1;
      results.push(...(await runBatch(stack, client, batch, restartsApi)));
    }
  } finally {
    await stack.stop();
  }
  console.log(
    `${sumBy(results, 'applied')} changes applied once, ${sumBy(results, 'reported')} reported as conflicts`,
  );
  console.log(`${results.length} passed, 0 failed`);
}

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
  },
});

runSeeds(Number(values['first-seed']), Number(values.seeds)).catch(error => {
  console.error(error);
  // The failed batch's phones are still retrying.
  process.exit(1);
});
