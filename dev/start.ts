import concurrently from 'concurrently';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import waitOn from 'wait-on';
import logins from './accounts.json';
import { createDatabaseIfMissing } from './stack/database';
import {
  createEnvironment,
  DATABASE_URL,
  DEFAULT_PORTS,
  getDataDirectory,
  REDIS_URL,
  ROOT_DIRECTORY,
} from './stack/environment';
import { getApiProcess, getSupportProcesses, runCommand, VITE_OPTIONS } from './stack/processes';

async function checkRedis(): Promise<void> {
  const { hostname, port } = new URL(REDIS_URL);
  const address = `${hostname}:${port || 6379}`;
  await waitOn({ resources: [`tcp:${address}`], timeout: 3000, window: 0 }).catch(() => {
    throw new Error(`Cannot reach Redis at ${address}: start it, or set REDIS_URL.`);
  });
}

function printLogins(environment: NodeJS.ProcessEnv): void {
  console.log(`\nPreview: ${environment.PREVIEW_URL}`);
  console.log(`API: ${environment.API_URL}`);
  console.log(`Mail: ${environment.MAIL_INBOX_URL}`);
  console.log(`Join code: ${logins.joinCode}`);
  console.table(logins.accounts);
}

/** Migrates and seeds the development database, then runs every service until Ctrl-C. */
async function startDevelopmentStack(): Promise<void> {
  const options = { name: 'tournelle_dev', databaseUrl: DATABASE_URL, ports: DEFAULT_PORTS };
  const environment = createEnvironment(options);
  await checkRedis();
  await createDatabaseIfMissing(options.databaseUrl);
  await mkdir(getDataDirectory(options.name), { recursive: true });
  await runCommand('tournelle', ['migrate'], environment);
  await runCommand('python', ['-m', 'dev.seed'], environment);

  const apiHost = process.env.API_HOST ? '0.0.0.0' : '127.0.0.1';
  const exportDirectory = join(getDataDirectory(options.name), 'exports');
  const processes = [
    getApiProcess(options, `--host ${apiHost} --reload --reload-dir server/tournelle`),
    ...getSupportProcesses(options),
    { name: 'software', command: `tsx dev/practiceSoftware/main.ts "${exportDirectory}"` },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: `vite ${VITE_OPTIONS} --port ${options.ports.preview}` },
  ];
  const { result } = concurrently(
    processes.map(definition => ({ ...definition, env: environment })),
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure'], prefixColors: ['auto'] },
  );
  const resources = [`tcp:127.0.0.1:${options.ports.preview}`, `${environment.API_URL}/health`];
  void waitOn({ resources }).then(() => printLogins(environment));
  await result.catch(() => {
    throw new Error('A service stopped: its output is above.');
  });
  process.exit();
}

startDevelopmentStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
