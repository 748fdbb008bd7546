import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getDataDirectory, ROOT_DIRECTORY, type StackOptions } from './environment';

export interface ProcessDefinition {
  name: string;
  command: string;
}

export const VITE_OPTIONS = '--config dev/preview/vite.config.mts';

export function getApiProcess({ ports }: StackOptions, extraArguments = ''): ProcessDefinition {
  return {
    name: 'api',
    command: `uvicorn tournelle.main:create_app --factory --port ${ports.api} --no-access-log --log-level warning --timeout-graceful-shutdown 1 ${extraArguments}`,
  };
}

export function getPracticeFactoryProcess({ ports }: StackOptions): ProcessDefinition {
  return {
    name: 'practices',
    command: `uvicorn dev.seed.practice_factory:app --port ${ports.practiceFactory} --log-level warning`,
  };
}

/** Returns the job worker and the fakes of outside systems. */
export function getSupportProcesses({ name, ports }: StackOptions): ProcessDefinition[] {
  const schedulePath = join(getDataDirectory(name), 'celery-schedule');
  return [
    {
      name: 'jobs',
      command: `celery --quiet --app tournelle.worker worker --beat --schedule "${schedulePath}" --pool threads --concurrency 2 --loglevel warning`,
    },
    {
      name: 'mail',
      command: `python -m dev.mail_sink --smtp-port ${ports.smtp} --http-port ${ports.mailInbox}`,
    },
  ];
}

/** Runs a command of the stack to its end and returns its standard output. */
export async function runCommand(
  file: string,
  args: string[],
  env: NodeJS.ProcessEnv = process.env,
): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, { cwd: ROOT_DIRECTORY, env });
  return stdout;
}
