import { baseApi, captureApiResult, getDependencies } from './base-api';

const notificationPermissionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNotificationPermission: build.query<boolean, void>({
      queryFn: (_, queryApi) =>
        captureApiResult(getDependencies(queryApi).services.notifications.hasPermission()),
    }),
  }),
});

export const { useGetNotificationPermissionQuery } = notificationPermissionApi;
