import type { AxiosRequestConfig } from 'axios';
import type { Schemas } from '../../domain/entities';
import { defineRequest, serverApi } from '../serverApi';

export type MemberSummary = Schemas['MemberSummary'];

type ForMember<Body = unknown> = { practitionerId: string } & Body;

/** Defines a change to the practice or a member. It resolves once this device has pulled it. */
function definePracticeChange<Argument = void>(
  createConfig: (argument: Argument) => AxiosRequestConfig,
): ReturnType<typeof defineRequest<null, Argument>> & { invalidatesTags: ['members'] } {
  return {
    ...defineRequest(async ({ api, session }, argument: Argument) => {
      await api.request({ method: 'POST', ...createConfig(argument) });
      await session.workspace?.engine.sync();
      return null;
    }),
    invalidatesTags: ['members'],
  };
}

export const {
  useActivateMemberMutation,
  useDeactivateMemberMutation,
  useGetMembersQuery,
  useHandOverMemberMutation,
  useInviteMemberMutation,
  useRotateJoinCodeMutation,
  useUpdateMemberMutation,
  useUpdatePracticeMutation,
  useUpdateProfileMutation,
} = serverApi.enhanceEndpoints({ addTagTypes: ['members'] }).injectEndpoints({
  endpoints: build => ({
    getMembers: build.query<Schemas['MemberList'], void>({
      ...defineRequest(({ api }) =>
        api.request<Schemas['MemberList']>({ url: '/practices/members' }),
      ),
      providesTags: ['members'],
    }),
    inviteMember: build.mutation(
      definePracticeChange((data: Schemas['InviteMemberRequest']) => ({
        url: '/practices/invitations',
        data,
      })),
    ),
    updateMember: build.mutation(
      definePracticeChange(
        ({ practitionerId, ...data }: ForMember<Schemas['UpdateMemberRequest']>) => ({
          method: 'PATCH',
          url: `/practices/members/${practitionerId}`,
          data,
        }),
      ),
    ),
    activateMember: build.mutation(
      definePracticeChange(({ practitionerId }: ForMember) => ({
        url: `/practices/members/${practitionerId}/activate`,
      })),
    ),
    deactivateMember: build.mutation(
      definePracticeChange(
        ({ practitionerId, ...data }: ForMember<Schemas['DeactivateMemberRequest']>) => ({
          url: `/practices/members/${practitionerId}/deactivate`,
          data,
        }),
      ),
    ),
    handOverMember: build.mutation(
      definePracticeChange(
        ({ practitionerId, ...data }: ForMember<Schemas['HandOverMemberRequest']>) => ({
          url: `/practices/members/${practitionerId}/hand-over`,
          data,
        }),
      ),
    ),
    rotateJoinCode: build.mutation<null, void>(
      definePracticeChange(() => ({ url: '/practices/join-code' })),
    ),
    updatePractice: build.mutation(
      definePracticeChange((data: Schemas['UpdatePracticeRequest']) => ({
        method: 'PATCH',
        url: '/practices/current',
        data,
      })),
    ),
    updateProfile: build.mutation(
      definePracticeChange((data: Schemas['UpdateProfileRequest']) => ({
        method: 'PATCH',
        url: '/practices/profile',
        data,
      })),
    ),
  }),
});
