import { ApiClient } from './api/apiClient';
import { type Clock, systemClock } from './clock';
import { createMediaQueues } from './media/mediaQueues';
import type { Platform } from './platform/platform';
import { Session } from './session/session';

export interface Services {
  platform: Platform;
  clock: Clock;
  api: ApiClient;
  session: Session;
}

const servicesByPlatform = new WeakMap<Platform, Services>();

/**
 * Returns the one set of services of `platform`. Android can mount the app while a headless sync
 * runs in the same JavaScript runtime, and the two must share their connections and their engine.
 */
export function getServices(platform: Platform): Services {
  const services = servicesByPlatform.get(platform) ?? createServices(platform);
  servicesByPlatform.set(platform, services);
  return services;
}

/** Restores the session and syncs once. It needs no mounted app. */
export async function syncInBackground(platform: Platform): Promise<void> {
  const { session } = getServices(platform);
  await session.start();
  await session.workspace?.engine.syncAll();
}

function createServices(platform: Platform): Services {
  const clock = platform.clock ?? systemClock;
  const api = new ApiClient(platform);
  const { fileSystem } = platform;
  const session: Session = new Session({
    api,
    clock,
    platform,
    createUploadQueues: (workspaceName, database) =>
      createMediaQueues(
        { api, clock, database, fileSystem, workspaceName },
        () => session.workspace,
      ),
  });
  return { platform, clock, api, session };
}
