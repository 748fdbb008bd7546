import { execFileSync } from 'node:child_process';
import { delimiter, join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/tournelle_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

/** The ports of `npm run dev`. Tests and benchmarks replace each with a free one. */
export const DEFAULT_PORTS = {
  api: 8000,
  mailInbox: 8025,
  practiceFactory: 8030,
  preview: 5173,
  smtp: 1025,
};

export type Ports = typeof DEFAULT_PORTS;

/** One set of running services, isolated from every other by its name and ports. */
export interface StackOptions {
  name: string;
  databaseUrl: string;
  ports: Ports;
}

function getVirtualEnvironmentPath(): string {
  try {
    return execFileSync('poetry', ['env', 'info', '--path'], {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    }).trim();
  } catch {
    throw new Error('The server packages are missing: run "(cd server && poetry install)".');
  }
}

export function getDataDirectory(stackName: string): string {
  return join(ROOT_DIRECTORY, 'build', stackName);
}

/** Returns the environment variables of every process in the stack. */
export function createEnvironment({ name, databaseUrl, ports }: StackOptions): NodeJS.ProcessEnv {
  return {
    ...process.env,
    API_URL: `http://127.0.0.1:${ports.api}`,
    DATABASE_URL: databaseUrl,
    MAIL_FROM: 'no-reply@example.org',
    MAIL_INBOX_URL: `http://127.0.0.1:${ports.mailInbox}`,
    MEDIA_DIRECTORY: join(getDataDirectory(name), 'media'),
    PATH: [
      join(getVirtualEnvironmentPath(), 'bin'),
      join(ROOT_DIRECTORY, 'node_modules/.bin'),
      process.env.PATH,
    ].join(delimiter),
    PRACTICE_FACTORY_URL: `http://127.0.0.1:${ports.practiceFactory}`,
    PREVIEW_URL: `http://127.0.0.1:${ports.preview}`,
    // The stack starts several interpreters, which are slow without cached bytecode.
    PYTHONDONTWRITEBYTECODE: '',
    REDIS_KEY_PREFIX: `${name}:`,
    REDIS_URL,
    SECRET_KEY: 'development-only-secret-key-0123456789abcdef',
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  };
}
