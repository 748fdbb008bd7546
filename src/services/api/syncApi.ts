import type { Change } from '../../domain/changes';
import type { CivilDate } from '../../domain/civilDates';
import type { Schemas } from '../../domain/entities';
import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';

export type PullPage = Schemas['PullResponse'];
export type PushResponse = Schemas['PushResponse'];
export type ChangeEvent = Schemas['ChangeEvent'];
export type ChangeResult = Schemas['ChangeResult'];

export interface Batch {
  changes: readonly Change[];
  since: string;
  checkpoint: string | null;
}

export interface VisitFilter {
  startDate?: CivilDate;
  endDate?: CivilDate;
  patientId?: string;
}

export function fetchPage(
  api: ApiClient,
  params: { since: string; limit: number; checkpoint: string | null },
  signal: AbortSignal,
): Promise<PullPage> {
  return api.request({ url: '/sync', params, signal });
}

export async function postChanges(
  api: ApiClient,
  deviceId: string,
  batch: Batch,
  signal: AbortSignal,
): Promise<PushResponse> {
  const changes = batch.changes.map(
    ({ id, entity, entityId, op, rev, queuedAt, changedFields }) => ({
      id,
      entity,
      entityId,
      op,
      rev,
      updatedAt: queuedAt,
      changedFields,
    }),
  );
  try {
    return await api.request({
      method: 'POST',
      url: '/sync/changes',
      params: { since: batch.since, checkpoint: batch.checkpoint },
      data: { deviceId, changes },
      signal,
    });
  } catch (error) {
    // The HTTP status is that of the first change that was not applied. Only `results` counts.
    if (error instanceof ApiError && hasResults(error.body)) {
      return error.body;
    }
    throw error;
  }
}

export function fetchVisitPage(
  api: ApiClient,
  params: VisitFilter & { cursor?: string | null },
): Promise<Schemas['VisitPage']> {
  return api.request({ url: '/visits', params });
}

function hasResults(body: unknown): body is PushResponse {
  return typeof body === 'object' && body !== null && 'results' in body;
}
