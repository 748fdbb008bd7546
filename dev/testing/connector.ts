import type { ConnectorState, ImportReport } from '../../src/services/api/connectorApi';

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
