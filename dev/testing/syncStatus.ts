import { press, renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** Launches the app and presses the sync pill. */
export async function openSyncStatus(device: TestDevice): Promise<void> {
  await renderApp(device);
  await press(/^(Synced|Syncing|Pending|Offline|Error)/);
}
