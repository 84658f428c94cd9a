import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { PERSIST, REHYDRATE } from 'redux-persist';
import { ApiClient } from '../services/api/api-client';
import type { Services } from '../services/services';
import { baseApi, captureApiResult, type ThunkDependencies } from './api/base-api';
import { persistSlice } from './persistence';
import { isCacheReset, sessionEnded } from './session-actions';
import { businessSlice } from './slices/business-slice';
import { clockSlice } from './slices/clock-slice';
import { connectionSlice } from './slices/connection-slice';
import { enrolmentSlice } from './slices/enrolment-slice';
import { membersSlice } from './slices/members-slice';
import { preferencesSlice } from './slices/preferences-slice';
import { sessionRestored, sessionSlice } from './slices/session-slice';
import { signaturesSlice } from './slices/signatures-slice';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is inferred from it.
export function createAppStore(services: Services) {
  const { notifications, sharing, stateStorage } = services;
  const apiClient = new ApiClient(services);

  const accountListener = createListenerMiddleware();
  accountListener.startListening({
    actionCreator: sessionEnded,
    async effect() {
      await Promise.all([
        apiClient.clearCredentials(),
        notifications.cancelAll(),
        sharing.removeSharedFiles(),
      ]);
    },
  });
  accountListener.startListening({
    matcher: isCacheReset,
    effect(_, { dispatch }) {
      dispatch(baseApi.util.resetApiState());
    },
  });
  accountListener.startListening({
    predicate: ({ type, key, err }) => type === REHYDRATE && key === sessionSlice.name && !!err,
    async effect(_, { dispatch }) {
      const { data: signInCode } = await captureApiResult(apiClient.getSignInCode());
      if (signInCode) {
        dispatch(sessionRestored());
      }
    },
  });

  return configureStore({
    reducer: combineReducers({
      api: baseApi.reducer,
      clock: clockSlice.reducer,
      connection: connectionSlice.reducer,
      business: persistSlice(businessSlice, stateStorage),
      enrolment: persistSlice(enrolmentSlice, stateStorage),
      members: persistSlice(membersSlice, stateStorage),
      preferences: persistSlice(preferencesSlice, stateStorage),
      session: persistSlice(sessionSlice, stateStorage),
      signatures: persistSlice(signaturesSlice, stateStorage),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { apiClient, services } satisfies ThunkDependencies },
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] },
      })
        .prepend(accountListener.middleware)
        .concat(baseApi.middleware),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type StoreState = ReturnType<AppStore['getState']>;
export type StoreThunk<Result> = ThunkAction<Result, StoreState, ThunkDependencies, UnknownAction>;
