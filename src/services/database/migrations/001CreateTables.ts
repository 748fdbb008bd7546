import type { Migration } from '../database';

export const CREATE_KEY_VALUES =
  'CREATE TABLE keyValues (key TEXT PRIMARY KEY, value TEXT NOT NULL)';

/** SQLite keeps each of `indexedFields` equal to that field of the visible record. */
function createRecordTable(table: string, indexedFields: readonly string[] = []): string {
  const generatedColumns = indexedFields.map(
    field => `${field} GENERATED ALWAYS AS (record ->> '${field}') STORED,`,
  );
  return `CREATE TABLE ${table} (
    id TEXT PRIMARY KEY,
    rev INTEGER,
    ${generatedColumns.join('\n')}
    localRecord TEXT,
    serverRecord TEXT,
    record TEXT GENERATED ALWAYS AS (nullif(coalesce(localRecord, serverRecord), 'null')) VIRTUAL
  )`;
}

export const createTables: Migration = [
  createRecordTable('practices'),
  createRecordTable('practitioners'),
  createRecordTable('patients', ['archivedAt']),
  "ALTER TABLE patients ADD COLUMN searchText TEXT NOT NULL DEFAULT ''",
  'CREATE INDEX patientsBySearchText ON patients (searchText, archivedAt)',
  createRecordTable('carePlanItems', ['patientId']),
  'CREATE INDEX carePlanItemsByPatient ON carePlanItems (patientId)',
  createRecordTable('visits', ['patientId', 'practitionerId', 'date', 'status']),
  'CREATE INDEX visitsByRound ON visits (practitionerId, date)',
  'CREATE INDEX visitsByPatient ON visits (patientId, date)',
  'CREATE INDEX visitsByDate ON visits (date)',
  "CREATE INDEX visitsInProgress ON visits (practitionerId, date) WHERE status = 'inProgress'",
  createRecordTable('visitSeries', ['patientId']),
  'CREATE INDEX visitSeriesByPatient ON visitSeries (patientId)',
  createRecordTable('notes', [
    'patientId',
    'visitId',
    'authorId',
    'createdAt',
    'forNextVisit',
    'acknowledgedByVisitId',
  ]),
  'CREATE INDEX notesByPatient ON notes (patientId, createdAt)',
  'CREATE INDEX notesByCreation ON notes (createdAt, authorId, id)',
  'CREATE INDEX notesForNextVisit ON notes (patientId, forNextVisit, acknowledgedByVisitId)',
  createRecordTable('documents', ['patientId', 'visitId']),
  'CREATE INDEX documentsByPatient ON documents (patientId)',
  createRecordTable('medicalPhotos', ['patientId', 'visitId']),
  'CREATE INDEX medicalPhotosByPatient ON medicalPhotos (patientId)',
  createRecordTable('measurements', ['patientId', 'visitId', 'measuredAt']),
  'CREATE INDEX measurementsByPatient ON measurements (patientId, measuredAt)',
  createRecordTable('conflicts', ['dismissedAt']),
  `CREATE TABLE changes (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    entityId TEXT NOT NULL,
    op TEXT NOT NULL,
    rev TEXT,
    changedFields TEXT NOT NULL,
    patientId TEXT,
    queuedAt TEXT NOT NULL,
    state TEXT NOT NULL,
    errorCode TEXT,
    answeredAt TEXT
  )`,
  'CREATE INDEX changesByState ON changes (state)',
  'CREATE TABLE noteReadMarks (noteId TEXT PRIMARY KEY) WITHOUT ROWID',
  CREATE_KEY_VALUES,
];
