import concurrently from 'concurrently';
import getPort from 'get-port';
import { randomBytes, randomInt } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import waitOn from 'wait-on';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './database';
import {
  createEnvironment,
  DATABASE_URL,
  DEFAULT_PORTS,
  getDataDirectory,
  type Ports,
  ROOT_DIRECTORY,
  type StackOptions,
} from './environment';
import { type ProcessDefinition, runCommand } from './processes';

const START_TIMEOUT_MS = 120_000;
// Below the ephemeral range, where an outgoing connection could take a port before its service.
const MIN_PORT = 10_000;
const MAX_PORT = 30_000;

export interface TemporaryStack extends StackOptions {
  environment: NodeJS.ProcessEnv;
  /** Starts `processes` and resolves once every URL in `readyUrls` answers. */
  start(processes: ProcessDefinition[], readyUrls: string[]): Promise<void>;
  /** Stops the processes and deletes the database and the files. */
  destroy(): Promise<void>;
}

export async function findFreePorts(): Promise<Ports> {
  const ports = { ...DEFAULT_PORTS };
  for (const service of Object.keys(ports) as (keyof Ports)[]) {
    ports[service] = await getPort({ port: randomInt(MIN_PORT, MAX_PORT) });
  }
  return ports;
}

/** Creates a migrated, empty database and picks free ports, for a test run or a benchmark. */
export async function createTemporaryStack(): Promise<TemporaryStack> {
  const name = `tournelle_temporary_${randomBytes(4).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DATABASE_URL, name);
  const options = { name, databaseUrl, ports: await findFreePorts() };
  const environment = createEnvironment(options);
  const runs: ReturnType<typeof concurrently>[] = [];

  await mkdir(getDataDirectory(name), { recursive: true });
  await createDatabaseIfMissing(databaseUrl);
  await runCommand('alembic', ['--config', 'server/alembic.ini', 'upgrade', 'head'], environment);

  return {
    ...options,
    environment,
    async start(processes, readyUrls) {
      const run = concurrently(
        processes.map(definition => ({ ...definition, env: environment })),
        { cwd: ROOT_DIRECTORY, raw: true },
      );
      runs.push(run);
      // The result rejects when destroy() kills the processes.
      run.result.catch(() => {});
      const resources = readyUrls.map(url => url.replace('http:', 'http-get:'));
      await waitOn({ resources, timeout: START_TIMEOUT_MS });
    },
    async destroy() {
      runs.flatMap(run => run.commands).forEach(command => command.kill('SIGKILL'));
      await Promise.allSettled(runs.map(run => run.result));
      await dropDatabase(databaseUrl);
      await rm(getDataDirectory(name), { recursive: true, force: true });
    },
  };
}
