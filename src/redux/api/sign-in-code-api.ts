import { signInCodeReplaced } from '../session-actions';
import { baseApi, captureApiResult, getDependencies } from './base-api';

export const signInCodeApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSignInCode: build.query<string | undefined, void>({
      queryFn: (_, queryApi) =>
        captureApiResult(getDependencies(queryApi).apiClient.getSignInCode()),
      providesTags: ['SignInCode'],
    }),

    replaceSignInCode: build.mutation<{ isActive: boolean }, void>({
      queryFn(_, queryApi) {
        const { apiClient } = getDependencies(queryApi);
        async function replaceCode(): Promise<{ isActive: boolean }> {
          await apiClient.storeReplacementCode();
          queryApi.dispatch(signInCodeReplaced());
          // This signs in with the new code. If it fails, the next request signs in instead.
          const { error } = await captureApiResult(apiClient.getAccessToken());
          return { isActive: !error };
        }
        return captureApiResult(replaceCode());
      },
      invalidatesTags: ['SignInCode'],
    }),
  }),
});

export const { useGetSignInCodeQuery, useReplaceSignInCodeMutation } = signInCodeApi;
