import type { Migration } from '../database';

export const createRoundChanges: Migration = [
  'CREATE TABLE roundChanges (id TEXT PRIMARY KEY, change TEXT NOT NULL) WITHOUT ROWID',
];
