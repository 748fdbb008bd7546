import { execFileSync } from 'node:child_process';
import { chownSync, mkdirSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import which from 'which';
import { Service } from './service';

/** Debian keeps the server programs of each version out of PATH. */
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';
const NOBODY_ID = 65534;

function findProgramDirectory(): string {
  const initdbPath = which.sync('initdb', { nothrow: true });
  return initdbPath
    ? dirname(initdbPath)
    : join(DEBIAN_DIRECTORY, readdirSync(DEBIAN_DIRECTORY).at(-1)!, 'bin');
}

/** Creates a cluster in `dataDirectory`, with the default durability settings. */
export function createPostgres(dataDirectory: string, port: number): Service {
  const programDirectory = findProgramDirectory();
  // PostgreSQL refuses to run as root.
  const user = process.getuid!() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : null;
  const options = { cwd: dataDirectory, ...user };
  mkdirSync(dataDirectory);
  if (user) {
    chownSync(dataDirectory, user.uid, user.gid);
  }
  execFileSync(
    join(programDirectory, 'initdb'),
    ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync', '.'],
    options,
  );
  return new Service({
    // An empty -k disables the Unix socket.
    command: [
      join(programDirectory, 'postgres'),
      ...['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', ''],
    ],
    options,
    readyPattern: /ready to accept connections/,
  });
}
