import { businessApi } from '../../src/redux/api/business-api';
import { entitlementApi } from '../../src/redux/api/entitlement-api';
import { selectAccess, selectAccountStage } from '../../src/redux/selectors';
import { sessionStarted } from '../../src/redux/session-actions';
import { refreshCache } from '../../src/redux/thunks/sync';
import { flushTasks } from '../support/api-client';
import { ACTIVE_PLAN, buildBusiness, buildEntitlement } from '../support/builders';
import {
  buildErrorResponse,
  buildNetworkFailure,
  createDeferredResponse,
} from '../support/fake-transport';
import { launchSignedInStore, launchStore } from '../support/store';

jest.useFakeTimers();

const { getBusiness, updateBusiness } = businessApi.endpoints;

describe('selectAccountStage', () => {
  it.each([
    ['ready', 'succeeds', buildBusiness()],
    ['setup', 'finds no business', buildErrorResponse(404, 'business_not_found')],
    ['loading', 'fails', buildNetworkFailure()],
  ])('returns %s when the first GET /business %s', async (expectedStage, _, response) => {
    const { dispatch, getState, transport } = await launchStore();
    transport.setRoute('GET /business', response);
    dispatch(sessionStarted({ codeSource: 'typed' }));

    await dispatch(getBusiness.initiate());

    expect(selectAccountStage(getState())).toBe(expectedStage);
  });
});

describe('updateBusiness', () => {
  it('does not overwrite a field that another device changed', async () => {
    const { dispatch, transport } = await launchSignedInStore();
    transport.setRoute('GET /business', buildBusiness({ name: 'Aurora Fit' }));
    transport.setRoute('PUT /business', ({ body }) => buildBusiness(body));

    await dispatch(updateBusiness.initiate({ warnDays: 60 }));

    expect(transport.listRequests('PUT /business')).toMatchObject([
      { body: { name: 'Aurora Fit', warnDays: 60 } },
    ]);
  });

  it('writes nothing when it cannot read the current values', async () => {
    const { dispatch, transport } = await launchSignedInStore();
    transport.setRoute('GET /business', buildNetworkFailure());

    const { error } = await dispatch(updateBusiness.initiate({ warnDays: 60 }));

    expect(error).toEqual({ code: 'offline' });
    expect(transport.listRequests('PUT /business')).toEqual([]);
  });
});

it('keeps the text of an earlier notice version', async () => {
  const { dispatch, getState, transport } = await launchSignedInStore();
  const business = buildBusiness({ privacyNoticeText: 'Revised notice', privacyNoticeVersion: 2 });
  transport.setRoute('GET /business', business);

  await dispatch(refreshCache());

  expect(getState().business.noticeTextsByVersion).toEqual({
    1: buildBusiness().privacyNoticeText,
    2: 'Revised notice',
  });
});

it('keeps a device claim when an earlier entitlement response arrives after it', async () => {
  const { dispatch, getState, transport } = await launchSignedInStore();
  const staleResponse = createDeferredResponse();
  transport.setRoute('GET /entitlement', staleResponse.promise, buildNetworkFailure());
  transport.setRoute('POST /entitlement/claim-device', buildEntitlement(ACTIVE_PLAN));
  dispatch(refreshCache());
  await dispatch(entitlementApi.endpoints.claimDevice.initiate());

  staleResponse.resolve(buildEntitlement({ ...ACTIVE_PLAN, isActiveDevice: false }));
  await flushTasks();

  expect(selectAccess(getState())?.planState).toBe('active');
});
