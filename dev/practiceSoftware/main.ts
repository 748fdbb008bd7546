/** Collects the development practice's exports into the directory that its argument names. */
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { key } from './key.json';
import { PracticeSoftware } from './practiceSoftware';

const POLLING_INTERVAL_MS = 15_000;

async function saveExports(software: PracticeSoftware, outputDirectory: string): Promise<void> {
  for (const bundle of await software.fetchExports()) {
    const { resourceType, id } = bundle.entry[0].resource;
    const path = join(outputDirectory, `${resourceType}-${id}.json`);
    await writeFile(path, JSON.stringify(bundle, null, 2));
    await software.confirmExport(bundle);
  }
}

async function pollExports(outputDirectory: string): Promise<void> {
  const software = new PracticeSoftware(process.env.API_URL!, key);
  await mkdir(outputDirectory, { recursive: true });
  for (;;) {
    await setTimeout(POLLING_INTERVAL_MS);
    await saveExports(software, outputDirectory).catch(error => console.error(error.message));
  }
}

void pollExports(process.argv[2]!);
