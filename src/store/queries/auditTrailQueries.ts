import type { Schemas } from '../../domain/entities';
import { defineRequest, serverApi } from '../serverApi';

export type AuditEntry = Schemas['AuditEntry'];

export const { useGetAuditTrailQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getAuditTrail: build.query<AuditEntry[], string>({
      ...defineRequest(async ({ api, session }, visitId) => {
        // The trail must include the changes that this device has just made.
        await session.getWorkspace().engine.sync();
        return api.request<AuditEntry[]>({ url: `/visits/${visitId}/history` });
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
