import type {
  EnrolmentRequest,
  Member,
  MemberDetail,
  MemberUpdateRequest,
  RenewalRequest,
} from '../../types/api';
import { baseApi, type CacheTag, captureApiResult } from './base-api';

// A failed write invalidates them too: the server may have committed before the response was lost.
const WRITE_TAGS: CacheTag[] = ['Members', 'Entitlement'];

export const membersApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<Member[], void>({
      query: () => ({ method: 'GET', url: '/members' }),
      providesTags: ['Members'],
    }),

    getMember: build.query<MemberDetail, string>({
      query: memberId => ({ method: 'GET', url: `/members/${memberId}` }),
      providesTags: ['Members'],
    }),

    enrolMember: build.mutation<Member, EnrolmentRequest>({
      query: data => ({ method: 'POST', url: '/members', data }),
      invalidatesTags: WRITE_TAGS,
    }),

    renewMember: build.mutation<Member, { memberId: string; data: RenewalRequest }>({
      query: ({ memberId, data }) => ({ method: 'POST', url: `/members/${memberId}/renew`, data }),
      invalidatesTags: WRITE_TAGS,
    }),

    updateMember: build.mutation<Member, { memberId: string; data: MemberUpdateRequest }>({
      query: ({ memberId, data }) => ({ method: 'PATCH', url: `/members/${memberId}`, data }),
      invalidatesTags: ['Members'],
    }),

    deleteMember: build.mutation<unknown, string>({
      query: memberId => ({ method: 'DELETE', url: `/members/${memberId}` }),
      invalidatesTags: WRITE_TAGS,
      // The subscribed list keeps its last response for as long as the refetch fails.
      async onQueryStarted(memberId, { dispatch, queryFulfilled }): Promise<void> {
        const { error } = await captureApiResult(queryFulfilled);
        if (!error) {
          dispatch(
            membersApi.util.updateQueryData('listMembers', undefined, members =>
              members.filter(member => member.id !== memberId),
            ),
          );
        }
      },
    }),
  }),
});

export const {
  useDeleteMemberMutation,
  useGetMemberQuery,
  useListMembersQuery,
  useUpdateMemberMutation,
} = membersApi;
