import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { listChildProcessIds } from '../../dev/stack/processTree';
import { waitUntil } from './waitUntil';

interface ServiceDefinition {
  command: [file: string, ...args: string[]];
  options?: SpawnOptions;
  /** Matches the line that the service logs once it accepts work. */
  readyPattern: RegExp;
}

/** A child process that a test can crash and start again. */
export class Service {
  /** The output of every run. */
  log = '';
  private child: ChildProcess | null = null;

  constructor(private readonly definition: ServiceDefinition) {}

  /** Does nothing if the service is running. */
  async start(): Promise<void> {
    if (this.child) {
      return;
    }
    const { command, options, readyPattern } = this.definition;
    const [file, ...args] = command;
    const logOffset = this.log.length;
    const child = spawn(file, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
    this.child = child;
    child.stdout!.on('data', chunk => (this.log += chunk));
    child.stderr!.on('data', chunk => (this.log += chunk));
    child.on('exit', () => (this.child = null));
    await once(child, 'spawn');
    await waitUntil(`${file} is ready`, () => {
      if (!this.child) {
        throw new Error(`${file} exited during its start:\n${this.log.slice(logOffset)}`);
      }
      return readyPattern.test(this.log.slice(logOffset));
    });
  }

  /** Sends SIGKILL to the process and its children, so that none of them can flush or clean up. */
  async kill(): Promise<void> {
    const { child } = this;
    if (child) {
      // A stopped process neither forks nor reaps, so the list of its children stays exact.
      child.kill('SIGSTOP');
      listChildProcessIds(child.pid!).forEach(pid => process.kill(pid, 'SIGKILL'));
      child.kill('SIGKILL');
      await once(child, 'close');
    }
  }

  async stop(): Promise<void> {
    const { child } = this;
    if (child) {
      child.kill('SIGINT');
      await once(child, 'close');
    }
  }
}
