import type { ConnectorState, ImportReport } from '../../src/services/api/connectorApi';
import type { Platform } from '../../src/services/platform/platform';
import { press, renderApp } from './renderApp';
import { createSignedInDevice, type TestDevice } from './testDevice';
import type { TestMember, TestPractice } from './testPractice';

export function buildConnectorState(fields: Partial<ConnectorState> = {}): ConnectorState {
  return {
    mode: null,
    keyCreatedAt: null,
    keyUsedAt: null,
    lastImportAt: null,
    lastImportRejectionCount: 0,
    lastExportAt: null,
    waitingCount: 0,
    failedCount: 0,
    failedExports: [],
    ...fields,
  };
}

export function buildImportReport(fields: Partial<ImportReport> = {}): ImportReport {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  return {
    isDryRun: true,
    patients: counts,
    practitioners: counts,
    carePlanItems: counts,
    visits: counts,
    rejectionCount: 0,
    rejections: [],
    warningCount: 0,
    warnings: [],
    skippedResourceTypes: {},
    ignoredColumns: [],
    ignoredSheets: [],
    ...fields,
  };
}

export async function openSettings(
  practice: TestPractice,
  member: TestMember,
  overrides: Partial<Platform> = {},
): Promise<TestDevice> {
  const device = await createSignedInDevice(practice, member, overrides);
  await renderApp(device);
  await press('Settings', 'tab');
  return device;
}
