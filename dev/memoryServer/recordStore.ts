import { randomUUID } from 'node:crypto';
import type { Entities, EntityName } from '../../src/domain/entities';
import { Emitter } from '../../src/services/emitter';

export type AnyRecord = Entities[EntityName];

export interface LogEntry {
  checkpoint: string;
  entity: EntityName;
  record: AnyRecord;
  isDeleted: boolean;
  /** Set when a device's change made this entry. */
  origin?: { changeId: string; deviceId: string; fields: string[] };
}

/** The records of one practice, as a change log. An entry's revision is its index plus one. */
export class RecordStore {
  readonly revisions = new Emitter<string>();
  readonly log: LogEntry[] = [];
  private latestEntries = new Map<string, LogEntry>();

  get revision(): string {
    return String(this.log.length);
  }

  get checkpoint(): string | null {
    return this.log.at(-1)?.checkpoint ?? null;
  }

  find<Entity extends EntityName>(entity: Entity, id: string): Entities[Entity] | undefined {
    const entry = this.latestEntries.get(id);
    const isFound = entry?.entity === entity && !entry.isDeleted;
    return isFound ? (entry.record as Entities[Entity]) : undefined;
  }

  list<Entity extends EntityName>(entity: Entity): Entities[Entity][] {
    return [...this.latestEntries.keys()].flatMap(id => this.find(entity, id) ?? []);
  }

  has(id: string): boolean {
    return this.latestEntries.has(id);
  }

  /** Returns the latest entry of each record that changed after `revision`, oldest first. */
  listEntriesSince(revision: number): LogEntry[] {
    return this.log
      .slice(revision)
      .filter(entry => this.latestEntries.get(entry.record.id) === entry);
  }

  save<Entity extends EntityName>(
    entity: Entity,
    record: Entities[Entity],
    options: Partial<Pick<LogEntry, 'isDeleted' | 'origin'>> = {},
  ): Entities[Entity] {
    const savedRecord = { ...record, rev: String(this.log.length + 1) };
    const entry = {
      checkpoint: randomUUID(),
      entity,
      record: savedRecord,
      isDeleted: false,
      ...options,
    };
    this.log.push(entry);
    this.latestEntries.set(record.id, entry);
    this.revisions.emit(this.revision);
    return savedRecord;
  }

  update<Entity extends EntityName>(
    entity: Entity,
    id: string,
    fields: Partial<Entities[Entity]>,
  ): Entities[Entity] {
    return this.save(entity, { ...this.get(entity, id), ...fields });
  }

  delete(entity: EntityName, id: string): void {
    this.save(entity, this.get(entity, id), { isDeleted: true });
  }

  /** Forgets every write after `revision`, as restoring a backup does. */
  truncate(revision: string): void {
    this.log.length = Number(revision);
    this.latestEntries = new Map(this.log.map(entry => [entry.record.id, entry]));
  }

  get<Entity extends EntityName>(entity: Entity, id: string): Entities[Entity] {
    const record = this.find(entity, id);
    if (!record) {
      throw new Error(`The server has no ${entity} with id ${id}.`);
    }
    return record;
  }
}
