import type { Workspace } from '../session/workspace';
import type { UploadQueue } from '../sync/uploadQueue';
import { MediaCache } from './mediaCache';
import { type MediaDependencies, MediaStorage } from './mediaStorage';
import { MediaUploadQueue } from './mediaUploadQueue';

/** Called when a workspace is opened or erased, which is never during a capture. */
export function createMediaQueues(
  dependencies: MediaDependencies,
  getWorkspace: () => Workspace | null,
): UploadQueue[] {
  // An app that was killed during a capture left its originals behind.
  dependencies.fileSystem.deleteTemporaryImages().catch(() => {});
  const storage = new MediaStorage(dependencies);
  const cache = new MediaCache(dependencies, storage, () => {
    const workspace = getWorkspace();
    return workspace?.member
      ? { practitionerId: workspace.member.practitioner.id, today: workspace.getToday() }
      : null;
  });
  return [new MediaUploadQueue(dependencies, storage), cache];
}

export function getMediaCache(workspace: Workspace): MediaCache {
  return workspace.uploadQueues.find(queue => queue instanceof MediaCache)!;
}

export function getMediaUploadQueue(workspace: Workspace): MediaUploadQueue {
  return workspace.uploadQueues.find(queue => queue instanceof MediaUploadQueue)!;
}
