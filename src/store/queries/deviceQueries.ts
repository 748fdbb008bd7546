import type { Schemas } from '../../domain/entities';
import { defineRequest, serverApi } from '../serverApi';

export type DeviceSummary = Schemas['DeviceSummary'];

export const { useGetDevicesQuery, useRevokeDeviceMutation } = serverApi
  .enhanceEndpoints({ addTagTypes: ['devices'] })
  .injectEndpoints({
    endpoints: build => ({
      /** Takes the id of a member, or undefined for the user's own devices. */
      getDevices: build.query({
        ...defineRequest(({ api }, practitionerId: string | undefined) =>
          api.request<DeviceSummary[]>({
            url: practitionerId ? `/practices/members/${practitionerId}/devices` : '/devices',
          }),
        ),
        providesTags: ['devices'],
      }),
      revokeDevice: build.mutation({
        ...defineRequest(async ({ api }, deviceId: string) => {
          await api.request({ method: 'POST', url: `/devices/${deviceId}/revoke` });
          return null;
        }),
        invalidatesTags: ['devices'],
      }),
    }),
  });
