import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';
import type { components, operations } from './schema';

type Schemas = components['schemas'];
export type BillingQuery = operations['getBillingSpreadsheet']['parameters']['query'];
export type BillingSpreadsheet = Schemas['BillingSpreadsheet'];
export type ConnectorState = Schemas['ConnectorState'];
export type FailedExport = Schemas['FailedExport'];
export type ImportProblem = Schemas['ImportProblem'];
export type ImportReport = Schemas['ImportReport'];

export const MAX_IMPORT_MEGABYTES = 32;
export const MAX_BILLING_DAY_COUNT = 366;
const LONG_REQUEST_TIMEOUT_MS = 120_000;

export function fetchConnectorState(api: ApiClient): Promise<ConnectorState> {
  return api.request({ url: '/connector' });
}

export async function createPracticeKey(api: ApiClient): Promise<string> {
  return (await api.request<Schemas['PracticeKey']>({ method: 'POST', url: '/connector/key' })).key;
}

export async function revokePracticeKey(api: ApiClient): Promise<void> {
  await api.request({ method: 'DELETE', url: '/connector/key' });
}

export function importFile(
  api: ApiClient,
  content: Uint8Array,
  { isDryRun }: { isDryRun: boolean },
): Promise<ImportReport> {
  return api.request({
    method: 'POST',
    url: '/connector/imports',
    params: { dryRun: isDryRun },
    headers: { 'Content-Type': 'application/octet-stream' },
    data: content,
    timeout: LONG_REQUEST_TIMEOUT_MS,
  });
}

/** Returns why `importFile` refused the whole file, or null if `error` has another cause. */
export function getFileProblem(error: unknown): ImportProblem | null {
  const isRefusal = error instanceof ApiError && error.statusCode === 422;
  return (isRefusal && (error.body as Schemas['RefusedFileBody']).problem) || null;
}

export function fetchBillingSpreadsheet(
  api: ApiClient,
  params: BillingQuery,
): Promise<BillingSpreadsheet> {
  return api.request({ url: '/connector/billing', params, timeout: LONG_REQUEST_TIMEOUT_MS });
}
