import { readFileSync } from 'node:fs';

/** Reads /proc, so it needs Linux. */
export function readProcessFile(pid: number, name: string): string {
  return readFileSync(`/proc/${pid}/${name}`, 'utf8');
}

export function listChildProcessIds(pid: number): number[] {
  return readProcessFile(pid, `task/${pid}/children`).split(' ').filter(Boolean).map(Number);
}
