import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { Business, Entitlement } from '../../types/api';
import { businessApi } from '../api/business-api';
import { entitlementApi } from '../api/entitlement-api';
import { isCacheReset, sessionStarted } from '../session-actions';

interface BusinessState {
  /** Null until loaded, and before setup. */
  details: Business | null;
  needsSetup: boolean;
  entitlement: Entitlement | null;
  noticeTextsByVersion: Record<number, string | undefined>;
}

const initialState: BusinessState = {
  details: null,
  needsSetup: false,
  entitlement: null,
  noticeTextsByVersion: {},
};

const { getBusiness, getPrivacyNotice, saveBusiness, updateBusiness } = businessApi.endpoints;
const { claimDevice, getEntitlement, submitPurchase, syncPurchase } = entitlementApi.endpoints;

const isBusinessResponse = isAnyOf(
  getBusiness.matchFulfilled,
  saveBusiness.matchFulfilled,
  updateBusiness.matchFulfilled,
);
const isEntitlementResponse = isAnyOf(
  getEntitlement.matchFulfilled,
  claimDevice.matchFulfilled,
  submitPurchase.matchFulfilled,
  syncPurchase.matchFulfilled,
);

export const businessSlice = createSlice({
  name: 'business',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(isCacheReset, (_, action) => ({
        ...initialState,
        needsSetup: sessionStarted.match(action) && action.payload.codeSource === 'issued',
      }))
      .addMatcher(isBusinessResponse, (state, { payload }) => {
        state.details = payload;
        state.needsSetup = false;
        state.noticeTextsByVersion[payload.privacyNoticeVersion] = payload.privacyNoticeText;
      })
      .addMatcher(getBusiness.matchRejected, (state, { payload }) => {
        if (payload?.code === 'business_not_found') {
          state.needsSetup = true;
        }
      })
      .addMatcher(getPrivacyNotice.matchFulfilled, (state, { payload }) => {
        state.noticeTextsByVersion[payload.version] = payload.text;
      })
      .addMatcher(isEntitlementResponse, (state, { payload }) => {
        state.entitlement = payload;
      }),
});
