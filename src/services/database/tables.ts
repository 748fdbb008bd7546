import type { Change } from '../../domain/changes';
import type { Entities, EntityName, VisitStatus } from '../../domain/entities';
import type { RoundChange } from '../../domain/roundChanges';
import type { MediaFile } from '../media/mediaFiles';

/** JSON text that parses to `Value`. */
export type JsonText<Value> = string & { readonly parsedType?: Value };

/** The columns of every synced entity. Further columns are generated from `record`. */
interface RecordTable<Entity extends EntityName> {
  id: string;
  /** The revision of `serverRecord`, or null if the server has not sent or confirmed it. */
  rev: number | null;
  serverRecord: JsonText<Entities[Entity]> | null;
  /** The server record with the pending changes applied, or null when none is pending. */
  localRecord: JsonText<Entities[Entity] | null> | null;
  /** What the user sees. It is null while a deletion is pending. */
  record: JsonText<Entities[Entity]> | null;
}

interface PatientChild {
  patientId: string;
}

interface VisitChild extends PatientChild {
  visitId: string | null;
}

export interface ChangeTable extends Omit<Change, 'changedFields'> {
  changedFields: JsonText<Change['changedFields']>;
}

export interface Tables {
  practices: RecordTable<'practice'>;
  practitioners: RecordTable<'practitioner'>;
  patients: RecordTable<'patient'> & { archivedAt: string | null; searchText: string };
  carePlanItems: RecordTable<'carePlanItem'> & PatientChild;
  visits: RecordTable<'visit'> &
    PatientChild & { practitionerId: string; date: string; status: VisitStatus };
  visitSeries: RecordTable<'visitSeries'> & PatientChild;
  notes: RecordTable<'note'> &
    VisitChild & {
      authorId: string | null;
      createdAt: string;
      forNextVisit: 0 | 1;
      acknowledgedByVisitId: string | null;
    };
  documents: RecordTable<'document'> & VisitChild;
  medicalPhotos: RecordTable<'medicalPhoto'> & VisitChild;
  measurements: RecordTable<'measurement'> & VisitChild & { measuredAt: string };
  conflicts: RecordTable<'conflict'> & { dismissedAt: string | null };
  changes: ChangeTable;
  mediaFiles: MediaFile;
  noteReadMarks: { noteId: string };
  roundChanges: { id: string; change: JsonText<RoundChange> };
  keyValues: { key: string; value: string };
}

export type TableName = keyof Tables;

/** The table of each synced entity, which is also its key in a pulled page. */
export const ENTITY_TABLES = {
  practice: 'practices',
  practitioner: 'practitioners',
  patient: 'patients',
  carePlanItem: 'carePlanItems',
  visit: 'visits',
  visitSeries: 'visitSeries',
  note: 'notes',
  document: 'documents',
  medicalPhoto: 'medicalPhotos',
  measurement: 'measurements',
  conflict: 'conflicts',
} as const satisfies Record<EntityName, TableName>;

export const ENTITY_NAMES = Object.keys(ENTITY_TABLES) as EntityName[];

/** Types an entity's table by the columns that all entities share, for generic statements. */
export function getRecordTable(entity: EntityName): 'practices' {
  return ENTITY_TABLES[entity] as 'practices';
}
