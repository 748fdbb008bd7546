import type { Migration } from '../database';
import { CREATE_KEY_VALUES, createTables } from './001CreateTables';
import { createMediaFiles } from './002CreateMediaFiles';
import { createRoundChanges } from './003CreateRoundChanges';

// A database's `user_version` counts the migrations that it has run: append, never edit or reorder.

/** The database of one account in one practice: its records and its change queue. */
export const WORKSPACE_MIGRATIONS: readonly Migration[] = [
  createTables,
  createMediaFiles,
  createRoundChanges,
];

/** The database of the installation: its id and who is signed in. It holds no patient data. */
export const DEVICE_MIGRATIONS: readonly Migration[] = [[CREATE_KEY_VALUES]];
