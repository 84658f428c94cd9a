import type { Product, Purchase } from '../../services/billing/billing';
import type { Entitlement } from '../../types/api';
import { baseApi, captureApiResult, getDependencies } from './base-api';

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
      query: data => ({ method: 'POST', url: '/entitlement/purchase', data }),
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
} = entitlementApi;
