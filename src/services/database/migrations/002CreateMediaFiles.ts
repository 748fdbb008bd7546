import type { Migration } from '../database';

export const createMediaFiles: Migration = [
  `CREATE TABLE mediaFiles (
    entityId TEXT NOT NULL,
    pageNumber INTEGER NOT NULL,
    variant TEXT NOT NULL,
    state TEXT NOT NULL,
    byteCount INTEGER NOT NULL,
    transferredAtMs INTEGER,
    errorCode TEXT,
    PRIMARY KEY (entityId, pageNumber, variant)
  )`,
];
