import { Database } from '../database/database';
import { WORKSPACE_MIGRATIONS } from '../database/migrations';
import { ANSWERED_CHANGE_RETENTION_MS, deleteConfirmedWork } from '../database/retention';
import type { SessionStorage } from './sessionStorage';
import { eraseWorkspace, type WorkspaceDependencies } from './workspace';

/** Erases the workspace that holds patient data, and records that `nextName` now may. */
export async function replaceCachedWorkspace(
  dependencies: WorkspaceDependencies,
  storage: SessionStorage,
  nextName: string | null,
): Promise<void> {
  const { cachedWorkspaceName } = storage.value;
  const eraseTimesByWorkspace = { ...storage.value.eraseTimesByWorkspace };
  if (cachedWorkspaceName) {
    await eraseWorkspace(dependencies, cachedWorkspaceName);
    eraseTimesByWorkspace[cachedWorkspaceName] = dependencies.clock.now();
  }
  if (nextName) {
    delete eraseTimesByWorkspace[nextName];
  }
  await storage.update({ cachedWorkspaceName: nextName, eraseTimesByWorkspace });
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
