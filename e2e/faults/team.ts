import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { Note, Visit } from '../../src/domain/entities';
import { listRecords } from '../../src/services/database/repositories/records';
import { createPractice, type Member, postJson, type TestPractice } from '../support/practice';
import { Device } from './device';
import type { Ledger } from './ledger';

function describeCompletions(visits: Visit[]): string[] {
  return visits
    .filter(visit => visit.status === 'done')
    .map(visit => `${visit.patientId} ${visit.practitionerId} ${visit.completedAt}`)
    .sort();
}

function describeNotes(notes: Note[]): string[] {
  return notes.map(note => `${note.id} ${note.visitId} ${note.authorId} ${note.text}`).sort();
}

/** The devices of one practice. They stop with the test. */
export class Team {
  readonly ledger: Ledger = { completions: [], notes: [], images: new Map() };
  readonly devices: Device[] = [];

  private constructor(readonly practice: TestPractice) {}

  static async create(context: TestContext): Promise<Team> {
    const team = new Team(await createPractice('empty'));
    context.after(() => Promise.all(team.devices.map(device => device.session.stop())));
    return team;
  }

  async addDevice(member: Member): Promise<Device> {
    const device = new Device(member, this.ledger);
    this.devices.push(device);
    await device.signIn();
    return device;
  }

  /** Every device sends its queue, then pulls what the others sent. */
  async waitUntilSynced(): Promise<void> {
    await Promise.all(this.devices.map(device => device.waitUntilSynced()));
    await Promise.all(this.devices.map(device => device.waitUntilSynced()));
  }

  listFailureStatuses(): number[] {
    return [...new Set(this.devices.flatMap(device => device.failureStatuses))].sort();
  }

  /** Asserts that each device, and a new one, holds the ledger once, and the server its images. */
  async assertNothingLost(): Promise<void> {
    await this.waitUntilSynced();
    await this.addDevice(this.practice.coordinator);
    for (const device of this.devices) {
      await this.assertHoldsLedger(device);
      assert.deepEqual(await device.listChanges('pending', 'rejected'), []);
    }
    await this.assertImagesStored();
  }

  private assertHoldsLedger({ workspace }: Device): Promise<void> {
    const { completions, notes, images } = this.ledger;
    return workspace.database.read(async reader => {
      const visits = await listRecords(reader, 'visit');
      assert.deepEqual(describeCompletions(visits), describeCompletions(completions));
      assert.deepEqual(describeNotes(await listRecords(reader, 'note')), describeNotes(notes));
      const media = [
        ...(await listRecords(reader, 'document')),
        ...(await listRecords(reader, 'medicalPhoto')),
      ];
      assert.deepEqual(
        new Map(media.map(record => [record.id, record.uploadState])),
        new Map([...images.keys()].map(id => [id, 'uploaded'])),
      );
    });
  }

  private async assertImagesStored(): Promise<void> {
    const { email, password } = this.practice.coordinator;
    const tokens = await postJson<{ accessToken: string }>('/auth/sign-in', { email, password });
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    for (const [id, pages] of this.ledger.images) {
      for (const [index, expectedBytes] of pages.entries()) {
        const path = `/media/${id}/pages/${index + 1}`;
        const response = await fetch(`${process.env.API_URL}${path}`, { headers });
        const bytes = Buffer.from(await response.arrayBuffer());
        assert.ok(bytes.equals(expectedBytes), `${path} (${response.status}) has other bytes.`);
      }
    }
  }
}
