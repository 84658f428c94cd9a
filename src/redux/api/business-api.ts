import type { Business, BusinessRequest, PrivacyNotice } from '../../types/api';
import { type ApiResult, baseApi } from './base-api';

export const businessApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getBusiness: build.query<Business, void>({
      query: () => ({ method: 'GET', url: '/business' }),
      providesTags: ['Business'],
    }),

    saveBusiness: build.mutation<Business, BusinessRequest>({
      query: data => ({ method: 'PUT', url: '/business', data }),
    }),

    /** PUT replaces every field, so the unchanged ones come from the server, not from the cache. */
    updateBusiness: build.mutation<Business, Partial<BusinessRequest>>({
      async queryFn(changes, _queryApi, _options, sendQuery) {
        const current = (await sendQuery({
          method: 'GET',
          url: '/business',
        })) as ApiResult<Business>;
        if (current.error) {
          return current;
        }
        const { name, type, privacyNoticeText, warnDays } = current.data;
        const data: BusinessRequest = { name, type, privacyNoticeText, warnDays, ...changes };
        return (await sendQuery({ method: 'PUT', url: '/business', data })) as ApiResult<Business>;
      },
    }),

    getPrivacyNotice: build.query<PrivacyNotice, number>({
      query: version => ({ method: 'GET', url: `/privacy-notices/${version}` }),
      providesTags: ['Business'],
    }),
  }),
});

export const {
  useGetBusinessQuery,
  useGetPrivacyNoticeQuery,
  useSaveBusinessMutation,
  useUpdateBusinessMutation,
} = businessApi;
