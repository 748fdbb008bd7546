import getPort from 'get-port';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/stack/database';
import { createEnvironment, ROOT_DIRECTORY } from '../../dev/stack/environment';
import { runCommand } from '../../dev/stack/processes';
import { findFreePorts } from '../../dev/stack/temporaryStack';
import { createPostgres } from './postgres';
import { Service } from './service';

const CELERY_ARGUMENTS = ['--app', 'tournelle.worker'];
/** Longer than the client's, so that no request meets a connection that is closing. */
const KEEP_ALIVE_ARGUMENT = '--timeout-keep-alive=600';

function createUvicorn(port: number, ...args: string[]): Service {
  return new Service({
    command: ['uvicorn', ...args, '--port', String(port), '--no-access-log', KEEP_ALIVE_ARGUMENT],
    options: { cwd: ROOT_DIRECTORY },
    readyPattern: /Uvicorn running/,
  });
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/**
 * Creates a server with a PostgreSQL cluster and a Redis of its own, on free loopback ports.
 * It points `process.env` at them, so that nothing can reach the developer's own services.
 */
export async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'tournelle-faults-'));
  // The user of PostgreSQL must be able to reach its data directory.
  await chmod(directory, 0o711);
  const mediaDirectory = join(directory, 'media');
  const backupDirectory = join(directory, 'backup');
  const [ports, postgresPort, redisPort] = [
    await findFreePorts(),
    await getPort(),
    await getPort(),
  ];
  const databaseUrl = `postgresql://postgres@127.0.0.1:${postgresPort}/tournelle`;
  Object.assign(process.env, createEnvironment({ name: 'faults', databaseUrl, ports }), {
    MEDIA_DIRECTORY: mediaDirectory,
    REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
  });

  const postgres = createPostgres(join(directory, 'postgres'), postgresPort);
  const redis = new Service({
    command: ['redis-server', '--bind', '127.0.0.1', '--port', String(redisPort), '--save', ''],
    options: { cwd: directory },
    readyPattern: /Ready to accept connections/,
  });
  const api = createUvicorn(ports.api, 'tournelle.main:create_app', '--factory');
  const practiceFactory = createUvicorn(ports.practiceFactory, 'dev.seed.practice_factory:app');
  const worker = new Service({
    command: ['celery', ...CELERY_ARGUMENTS, 'worker', '--concurrency=2', '--loglevel=info'],
    readyPattern: /celery@.* ready/,
  });

  return {
    api,
    postgres,
    redis,
    worker,
    mediaDirectory,

    /** Starts everything but the worker. */
    async start(): Promise<void> {
      await Promise.all([postgres.start(), redis.start()]);
      await createDatabaseIfMissing(databaseUrl);
      await Promise.all([
        runCommand('tournelle', ['migrate']),
        practiceFactory.start(),
        api.start(),
      ]);
    },

    /** Enqueues the job that the scheduler would within a minute. */
    async sweepMediaJobs(): Promise<void> {
      const taskName = 'tournelle.media.tasks.sweep_media_jobs';
      await runCommand('celery', [...CELERY_ARGUMENTS, 'call', taskName]);
    },

    async createBackup(): Promise<void> {
      await rm(backupDirectory, { recursive: true, force: true });
      await runCommand('tournelle', ['backup', backupDirectory]);
    },

    /** Destroys the database and the media, then follows the deployment guide. */
    async restoreBackup(): Promise<void> {
      await api.kill();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
      await createDatabaseIfMissing(databaseUrl);
      await runCommand('tournelle', ['restore', backupDirectory]);
      await api.start();
    },

    async destroy(): Promise<void> {
      await Promise.all([api, practiceFactory, redis, worker].map(service => service.kill()));
      // Only a shutdown frees its shared memory.
      await postgres.stop();
      await rm(directory, { recursive: true });
    },
  };
}
