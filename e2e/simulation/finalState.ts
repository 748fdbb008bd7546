import assert from 'node:assert/strict';
import type { Change } from '../../src/domain/changes';
import type { PullPage } from '../../src/services/api/syncApi';
import type { SimulatedDevice } from './device';
import type { LogEntry } from './server';
import { describeChange, type QueuedChange, type World } from './world';

/** A queued change, with what its device and the server made of it. */
export interface AnsweredChange extends QueuedChange {
  /** The position of the change among all those that the server answered. */
  answerIndex: number;
  /** The revision of the record after the push that first answered the change. */
  answerRev: number;
}

export interface FinalState {
  world: World;
  /** All that the server holds for each device's user. */
  snapshots: Map<SimulatedDevice, PullPage>;
  /** The records that every member receives. */
  snapshot: PullPage;
  changes: AnsweredChange[];
  logEntries: LogEntry[];
}

export async function readFinalState(world: World): Promise<FinalState> {
  const snapshots = new Map<SimulatedDevice, PullPage>();
  const answers = listFirstAnswers(world);
  const changes: AnsweredChange[] = [];
  for (const device of world.devices) {
    const request = device.services.api.request<PullPage>({ url: '/sync', params: { since: '0' } });
    snapshots.set(device, await world.network.deliverReliably(device, request));

    const storedChanges = await device.listChanges('sent', 'conflict', 'rejected');
    for (const change of [...world.queuedChanges.values()].filter(c => c.device === device)) {
      const storedChange: Change | undefined = storedChanges.find(({ id }) => id === change.id);
      assert(storedChange, `The device holds no answer for ${describeChange(change)}`);
      const answer = answers.get(change.id) ?? { answerIndex: Infinity, answerRev: Infinity };
      changes.push({ ...storedChange, ...answer, device });
    }
  }
  const logEntries = await world.server.listLogEntries();
  return { world, logEntries, snapshots, snapshot: snapshots.get(world.devices[0]!)!, changes };
}

function listFirstAnswers({
  network,
}: World): Map<string, Pick<AnsweredChange, 'answerIndex' | 'answerRev'>> {
  const answers: ReturnType<typeof listFirstAnswers> = new Map();
  for (const { changeId, record, statusCode } of network.pushes.flatMap(push => push.results)) {
    if (statusCode !== 424 && !answers.has(changeId)) {
      answers.set(changeId, { answerIndex: answers.size, answerRev: Number(record?.rev ?? 0) });
    }
  }
  return answers;
}
