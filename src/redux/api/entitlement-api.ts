import type { ApiRequest } from '../../services/api/api-client';
import type { ApiError } from '../../services/api/api-error';
import type { Product, Purchase } from '../../services/billing/billing';
import type { Entitlement } from '../../types/api';
import { baseApi, captureApiResult, getDependencies } from './base-api';

function buildPurchaseRequest(data: Purchase): ApiRequest {
  return { method: 'POST', url: '/entitlement/purchase', data };
}

export const entitlementApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getEntitlement: build.query<Entitlement, void>({
      query: () => ({ method: 'GET', url: '/entitlement' }),
      providesTags: ['Entitlement'],
    }),

    claimDevice: build.mutation<Entitlement, void>({
      query: () => ({ method: 'POST', url: '/entitlement/claim-device' }),
    }),

    submitPurchase: build.mutation<Entitlement, Purchase>({
      query: buildPurchaseRequest,
    }),

    /** For background submissions. A failure may be the store's, so it does not mean offline. */
    syncPurchase: build.mutation<Entitlement, Purchase>({
      query: buildPurchaseRequest,
      transformErrorResponse: (): ApiError => ({ code: 'unexpected' }),
    }),

    getProducts: build.query<Product[], void>({
      queryFn: (_, queryApi) =>
        captureApiResult(getDependencies(queryApi).services.billing.getProducts()),
    }),
  }),
});

export const {
  useClaimDeviceMutation,
  useGetEntitlementQuery,
  useGetProductsQuery,
  useSubmitPurchaseMutation,
  useSyncPurchaseMutation,
} = entitlementApi;
