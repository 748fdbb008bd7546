import assert from 'node:assert/strict';
import { getChangeType } from '../../src/domain/changes';
import type { CareItem } from '../../src/domain/entities';
import { ENTITY_NAMES, ENTITY_TABLES } from '../../src/services/database/tables';
import { downloadImage } from '../../src/services/media/mediaApi';
import { getSyncBannerType } from '../../src/services/sync/syncState';
import { checkEditsAreKeptOrReported } from './editInvariant';
import { type FinalState, readFinalState } from './finalState';
import { describeChange, type World } from './world';

/** Rejects at the first invariant that the finished run of `world` breaks. */
export async function checkInvariants(world: World): Promise<FinalState> {
  const state = await readFinalState(world);
  await checkDevicesEqualServer(state);
  checkRepeatsChangeNothing(state);
  checkCompletionsAreKept(state);
  await checkImagesAreKept(state);
  checkEditsAreKeptOrReported(state);
  checkMissedVisits(state);
  return state;
}

function keyById(records: readonly { id: string }[]): object {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

async function checkDevicesEqualServer({ snapshots, world }: FinalState): Promise<void> {
  for (const [device, snapshot] of snapshots) {
    const banner = getSyncBannerType(device.workspace.engine.state);
    assert.equal(banner, 'synced', `The banner of ${device.name} is "${banner}".`);
    assert.equal(device.workspace.getToday(), world.getToday(), `${device.name} has another date.`);
    for (const entity of ENTITY_NAMES) {
      const name = `${ENTITY_TABLES[entity]} of ${device.name} (+) and of the server (-)`;
      assert.deepEqual(
        { [name]: keyById(await device.listRecords(entity)) },
        { [name]: keyById(snapshot[ENTITY_TABLES[entity]]) },
      );
    }
  }
}

/** A change that the server has answered gets the same answer again, and writes nothing. */
function checkRepeatsChangeNothing({ logEntries, world }: FinalState): void {
  const writes = logEntries.filter(entry => entry.deviceId);
  const statusCodes = new Map<string, number>();
  for (const { changes, receivedAt, results } of world.network.pushes) {
    const pushWrites = writes.filter(write => write.receivedAt.toISOString() === receivedAt);
    for (const { entityId } of pushWrites) {
      const causes = changes.filter(change => change.entityId === entityId);
      assert(
        causes.length === 0 || causes.some(change => !statusCodes.has(change.id)),
        `The push at ${receivedAt} applied a change of ${entityId} a second time.`,
      );
    }
    for (const { changeId, statusCode } of results.filter(result => result.statusCode !== 424)) {
      const firstStatusCode = statusCodes.get(changeId) ?? statusCode;
      assert.equal(statusCode, firstStatusCode, `The push at ${receivedAt} changed an answer.`);
      statusCodes.set(changeId, statusCode);
    }
  }
}

/** Each completion is on exactly one done visit, as it was given, unless its author undid it. */
function checkCompletionsAreKept({ changes, snapshot, world }: FinalState): void {
  const completions = changes.filter(change => getChangeType(change) === 'complete');
  const undoneLabels = changes
    .filter(change => change.state === 'sent')
    .map(change => world.undoneLabels.get(change.id));
  for (const completion of completions) {
    const { date, performedCare, practitionerId, time } = completion.changedFields;
    const { label } = (performedCare as CareItem[])[0]!;
    const storedVisits = snapshot.visits
      .filter(visit => visit.performedCare?.[0]?.label === label)
      .map(visit => [visit.status, visit.practitionerId, visit.date, visit.time]);
    const expectedVisits = undoneLabels.includes(label)
      ? []
      : [['done', practitionerId, date, time]];
    assert.deepEqual(
      storedVisits,
      expectedVisits,
      `The server holds ${JSON.stringify(storedVisits)} for ${describeChange(completion)}`,
    );
    const hasRival = completions.some(
      other => other.entityId === completion.entityId && other.device !== completion.device,
    );
    assert(
      completion.state === 'sent' || hasRival,
      `Only another completion may beat ${describeChange(completion)}`,
    );
  }
}

async function checkImagesAreKept({ changes, snapshot, world }: FinalState): Promise<void> {
  const device = world.devices[0]!;
  const records = [...snapshot.documents, ...snapshot.medicalPhotos];
  for (const [entityId, pages] of world.capturedPages) {
    if (changes.some(change => change.entityId === entityId && change.op === 'delete')) {
      continue;
    }
    const uploadState = records.find(record => record.id === entityId)?.uploadState;
    assert.equal(uploadState, 'uploaded', `The uploadState of ${entityId} is ${uploadState}.`);
    for (const [index, page] of pages.entries()) {
      const key = { entityId, pageNumber: index + 1, variant: 'original' } as const;
      const content = await world.network.deliverReliably(
        device,
        downloadImage(device.services, key),
      );
      const isEqual = Buffer.from(await page.arrayBuffer()).equals(content);
      assert(isEqual, `Page ${key.pageNumber} of ${entityId} differs from the captured one.`);
    }
  }
}

function checkMissedVisits({ snapshot, world }: FinalState): void {
  for (const { date, id, status } of snapshot.visits) {
    const impossibleStatus = date < world.getToday() ? 'planned' : 'missed';
    assert.notEqual(status, impossibleStatus, `Visit ${id} of ${date} is ${status}.`);
  }
}
