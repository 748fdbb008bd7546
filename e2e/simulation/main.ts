import { parseArgs } from 'node:util';
import { checkInvariants } from './invariants';
import { Random } from './random';
import { runScenario } from './scenario';
import { SimulationServer } from './server';
import { World } from './world';

const USAGE = 'Usage: npm run test:simulation -- [--count N] [--first-seed N] [--verbose]';

const totals = new Map<string, number>();

function addToTotal(name: string, count = 1): void {
  totals.set(name, (totals.get(name) ?? 0) + count);
}

/** Resolves to whether the seed kept every invariant. */
async function runSeed(
  server: SimulationServer,
  seed: number,
  isVerbose: boolean,
): Promise<boolean> {
  // The jitter of the app's backoff must repeat with the seed too.
  const jitter = new Random(`jitter ${seed}`);
  Math.random = () => jitter.drawFraction();
  const world = await World.create(server, seed);
  try {
    await runScenario(world);
    const { changes, snapshot } = await checkInvariants(world);
    changes.forEach(({ errorCode, state }) => addToTotal(`changes ${state} ${errorCode ?? ''}`));
    addToTotal('done visits', snapshot.visits.filter(({ status }) => status === 'done').length);
    addToTotal('captured pages', [...world.capturedPages.values()].flat().length);
    addToTotal('requests', world.network.requestCount);
    if (isVerbose) {
      console.log(world.logLines.join('\n'));
    }
    return true;
  } catch (error) {
    console.error(world.logLines.join('\n'));
    console.error(`Seed ${seed} failed: ${(error as Error).stack}`);
    console.error(`Repeat it with: npm run test:simulation -- --first-seed ${seed} --count 1`);
    return false;
  } finally {
    for (const device of world.devices) {
      await device.destroy();
    }
  }
}

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '10' },
      'first-seed': { type: 'string', default: '1' },
      verbose: { type: 'boolean', default: false },
    },
  });
  const count = Number(values.count);
  const firstSeed = Number(values['first-seed']);
  if (!Number.isInteger(count) || count < 1 || !Number.isInteger(firstSeed)) {
    throw new Error(USAGE);
  }

  const failedSeeds: number[] = [];
  const server = await SimulationServer.start();
  try {
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
      if (await runSeed(server, seed, values.verbose)) {
        console.log(`Seed ${seed} passed.`);
      } else {
        failedSeeds.push(seed);
      }
    }
  } finally {
    await server.stop();
  }
  console.table(Object.fromEntries([...totals].sort()));
  console.log(`${count - failedSeeds.length} of ${count} seeds passed.`);
  if (failedSeeds.length > 0) {
    throw new Error(`Failed seeds: ${failedSeeds.join(', ')}`);
  }
}

runSimulation().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
