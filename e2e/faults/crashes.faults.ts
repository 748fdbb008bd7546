import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, beforeEach, test, type TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { queryServer } from '../support/practice';
import { createDeployment, type Deployment } from './deployment';
import { type Device, PATIENT_DATA_MARKER } from './device';
import type { Service } from './service';
import { Team } from './team';
import { waitUntil } from './waitUntil';

const CRASH_COUNT = 2;
const VISIT_INTERVAL_MS = 500;
const MEDIA_DISK_BYTE_COUNT = 8 * 1024 * 1024;

let deployment: Deployment;

before(async () => {
  deployment = await createDeployment();
  await deployment.start();
});
beforeEach(() => Promise.all([deployment.postgres.start(), deployment.redis.start()]));
beforeEach(() => deployment.api.start());
after(() => deployment.destroy());

async function createTeam(context: TestContext): Promise<Team> {
  const team = await Team.create(context);
  const { coordinator, practitioners } = team.practice;
  await Promise.all([coordinator, ...practitioners].map(member => team.addDevice(member)));
  // In the foreground, each device also follows its event stream.
  team.devices.forEach(device => device.session.setForeground(true));
  return team;
}

/** Every device gives care and syncs, in a loop, until `runFault` ends. */
async function runWithTraffic(team: Team, runFault: () => Promise<void>): Promise<void> {
  let isRunning = true;
  const loops = team.devices.map(async device => {
    const patient = await device.createPatient();
    while (isRunning) {
      await device.giveCare(await device.planVisit(patient));
      await device.workspace.engine.syncAll();
      // While the server is down, an attempt ends at once.
      await sleep(device.workspace.engine.state.isCaughtUp ? 0 : VISIT_INTERVAL_MS);
    }
  });
  try {
    await runFault();
  } finally {
    isRunning = false;
    await Promise.all(loops);
  }
}

async function countStoredNotes({ practice }: Team): Promise<number> {
  return (await queryServer('SELECT FROM notes WHERE practice_id = $1', [practice.id])).length;
}

/** Resolves once the server has stored about one more visit of each device. */
async function waitForProgress(team: Team): Promise<void> {
  const expectedCount = (await countStoredNotes(team)) + team.devices.length;
  await waitUntil('notes arrive', async () => (await countStoredNotes(team)) >= expectedCount);
}

function crashDuringTraffic(team: Team, service: Service): Promise<void> {
  return runWithTraffic(team, async () => {
    for (let crashIndex = 0; crashIndex < CRASH_COUNT; crashIndex++) {
      await waitForProgress(team);
      await service.kill();
      await sleep(VISIT_INTERVAL_MS);
      await service.start();
    }
    await waitForProgress(team);
  });
}

async function uploadDocument(device: Device): Promise<string> {
  const documentId = await device.scanDocument(
    await device.planVisit(await device.createPatient()),
  );
  await device.waitUntilSynced();
  return documentId;
}

async function getJobState(documentId: string): Promise<'queued' | 'started' | 'finished'> {
  // `xmax` is set once a worker has locked the row.
  const [job] = await queryServer('SELECT xmax FROM media_jobs WHERE entity_id = $1', [documentId]);
  if (!job) {
    return 'finished';
  }
  return job.xmax === '0' ? 'queued' : 'started';
}

function hasScorFile({ practice }: Team, documentId: string): boolean {
  return existsSync(join(deployment.mediaDirectory, practice.id, documentId, 'scor/part-01.pdf'));
}

// A 410 among the failures would mean that the server lost a commit, and that a device repaired it.

test('nothing is lost when the API is killed', async context => {
  const team = await createTeam(context);

  await crashDuringTraffic(team, deployment.api);

  await team.assertNothingLost();
  assert.deepEqual(team.listFailureStatuses(), [0]);
});

test('nothing is lost when PostgreSQL is killed, and the API answers 503', async context => {
  const team = await createTeam(context);

  await crashDuringTraffic(team, deployment.postgres);

  await team.assertNothingLost();
  assert.deepEqual(team.listFailureStatuses(), [503]);
});

test('sign-in, sync and uploads work while Redis is down', async context => {
  const team = await createTeam(context);

  await runWithTraffic(team, async () => {
    await waitForProgress(team);
    await deployment.redis.kill();
    await waitForProgress(team);
  });
  await uploadDocument(team.devices[0]!);

  await team.assertNothingLost();
  assert.deepEqual(team.listFailureStatuses(), []);
});

test('a document uploaded while Redis is down gets its SCOR file afterwards', async context => {
  const team = await createTeam(context);
  await deployment.worker.start();
  await deployment.redis.kill();
  const documentId = await uploadDocument(team.devices[0]!);

  await deployment.redis.start();
  await deployment.sweepMediaJobs();

  await waitUntil('the job ends', async () => (await getJobState(documentId)) === 'finished');
  assert.ok(hasScorFile(team, documentId));
});

test('the job of a killed worker is finished by the next one', async context => {
  const team = await createTeam(context);
  await deployment.worker.kill();
  const documentId = await uploadDocument(team.devices[0]!);
  // This lock lets a worker start a job, and keeps it from finishing.
  const lockHolder = new Client(process.env.DATABASE_URL);
  context.after(() => lockHolder.end());
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE media_jobs IN SHARE MODE');
  await deployment.worker.start();

  await runWithTraffic(team, async () => {
    await waitUntil('the job starts', async () => (await getJobState(documentId)) === 'started');
    await deployment.worker.kill();
    await waitForProgress(team);
  });
  await lockHolder.query('ROLLBACK');
  await Promise.all([deployment.worker.start(), deployment.sweepMediaJobs()]);

  await waitUntil('the job ends', async () => (await getJobState(documentId)) === 'finished');
  assert.ok(hasScorFile(team, documentId));
  await team.assertNothingLost();
});

test('records sync while the media disk is full, and images follow', async context => {
  const team = await createTeam(context);
  const directory = join(deployment.mediaDirectory, team.practice.id);
  await mkdir(directory, { recursive: true });
  const mountArguments = ['-t', 'tmpfs', '-o', `size=${MEDIA_DISK_BYTE_COUNT}`, 'tmpfs', directory];
  if (spawnSync('mount', mountArguments).status !== 0) {
    context.skip('This user may not mount a tmpfs.');
    return;
  }
  context.after(() => execFileSync('umount', ['--lazy', directory]));
  const fillerPath = join(directory, 'filler');

  await runWithTraffic(team, async () => {
    await waitForProgress(team);
    await waitUntil('an image is stored', async () => (await readdir(directory)).length > 0);
    await assert.rejects(writeFile(fillerPath, Buffer.alloc(MEDIA_DISK_BYTE_COUNT + 1)), /ENOSPC/);
    await waitUntil('an upload fails', () => team.listFailureStatuses().length > 0);
    await waitForProgress(team);
  });
  await rm(fillerPath);

  await team.assertNothingLost();
  assert.deepEqual(team.listFailureStatuses(), [507]);
});

test('the faults above leave no patient data in the logs', () => {
  for (const { log } of [deployment.api, deployment.worker, deployment.postgres]) {
    assert.doesNotMatch(log, new RegExp(PATIENT_DATA_MARKER));
  }
});
