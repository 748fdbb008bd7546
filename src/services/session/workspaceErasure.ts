import { Database } from '../database/database';
import { WORKSPACE_MIGRATIONS } from '../database/migrations';
import {
  ANSWERED_CHANGE_RETENTION_MS,
  deleteConfirmedWork,
  eraseServerRecords,
} from '../database/retention';
import { storedSyncProgress } from '../sync/syncProgress';
import type { SessionStorage } from './sessionStorage';
import type { WorkspaceDependencies } from './workspace';

/** Erases the workspace that holds patient data, and records that `nextName` now may. */
export async function replaceCachedWorkspace(
  dependencies: WorkspaceDependencies,
  storage: SessionStorage,
  nextName: string | null,
): Promise<void> {
  const { cachedWorkspaceName, signOutReason } = storage.value;
  const eraseTimesByWorkspace = { ...storage.value.eraseTimesByWorkspace };
  if (cachedWorkspaceName) {
    await eraseWorkspace(dependencies, cachedWorkspaceName);
    eraseTimesByWorkspace[cachedWorkspaceName] = dependencies.clock.now();
  }
  if (nextName) {
    delete eraseTimesByWorkspace[nextName];
  }
  // A server restore expires every session, and the confirmed work may then be the only copy.
  // Its retention period therefore starts only at the next sign-in.
  if (signOutReason !== 'expired') {
    await storage.update({ cachedWorkspaceName: nextName, eraseTimesByWorkspace });
  }
}

/**
 * An erased workspace keeps its confirmed changes and images for a server restore, but no sync
 * prunes them. This deletes them after the retention period. No workspace may be open.
 */
export async function pruneErasedWorkspaces(
  dependencies: WorkspaceDependencies,
  storage: SessionStorage,
): Promise<void> {
  const eraseTimesByWorkspace = { ...storage.value.eraseTimesByWorkspace };
  for (const [name, erasedAtMs] of Object.entries(eraseTimesByWorkspace)) {
    if (dependencies.clock.now() - erasedAtMs >= ANSWERED_CHANGE_RETENTION_MS) {
      const database = await Database.open(
        dependencies.platform.sqlite,
        name,
        WORKSPACE_MIGRATIONS,
      );
      await database.write(deleteConfirmedWork).finally(() => database.close());
      // This deletes the files of those rows, and truncates the write-ahead log.
      await eraseWorkspace(dependencies, name);
      delete eraseTimesByWorkspace[name];
      await storage.update({ eraseTimesByWorkspace });
    }
  }
}

/** Erases the cached patient data of a closed workspace. Its queues stay. */
async function eraseWorkspace(dependencies: WorkspaceDependencies, name: string): Promise<void> {
  const database = await Database.open(dependencies.platform.sqlite, name, WORKSPACE_MIGRATIONS);
  try {
    await database.write(async transaction => {
      await eraseServerRecords(transaction);
      // The checkpoint stays, so that a server restore is still noticed at the next sign-in.
      await storedSyncProgress.update(transaction, {
        cursor: '0',
        isFirstSyncComplete: false,
        lastSyncedAt: null,
        offlineSince: null,
      });
    });
    for (const queue of dependencies.createUploadQueues(name, database)) {
      await queue.eraseCache();
    }
    await database.truncateLog();
    await dependencies.platform.sharing.deleteSharedFiles();
  } finally {
    await database.close();
  }
}
