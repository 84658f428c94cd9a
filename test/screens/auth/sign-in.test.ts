import { screen } from '@testing-library/react-native';
import { INVALID_SESSION, INVALID_SIGN_IN_CODE } from '../../support/api-client';
import { SIGN_IN_CODE, TOKENS } from '../../support/app/fake-server';
import { createFakeServices } from '../../support/app/fake-services';
import { BUSINESS_NAME } from '../../support/app/fixtures';
import {
  renderMemberDetail,
  renderSettings,
  signOut,
  submitSignInCode,
} from '../../support/app/flows';
import { pressButton } from '../../support/app/interactions';
import { getButton, queryButton, queryHeading, queryToast } from '../../support/app/queries';
import { renderApp, renderSignedInApp, storeCredentials } from '../../support/app/render-app';
import { buildBusiness } from '../../support/builders';
import {
  buildErrorResponse,
  buildNetworkFailure,
  createDeferredResponse,
} from '../../support/fake-transport';

describe('the Sign in button', () => {
  it('opens Business setup on first use', async () => {
    await renderApp(createFakeServices({ business: null }));

    await pressButton('Sign in');

    expect(queryHeading('Set up your business')).toBeOnTheScreen();
  });

  it('keeps the issued code in secret storage only', async () => {
    const { secretStorage, stateStorage } = await renderApp(createFakeServices({ business: null }));

    await pressButton('Sign in');

    expect(secretStorage.dumpValues()).toContain(SIGN_IN_CODE);
    expect(stateStorage.dumpValues()).not.toContain(SIGN_IN_CODE);
  });

  it('opens the existing register with a code that outlived a reinstall', async () => {
    const services = createFakeServices();
    await storeCredentials(services);
    const { server } = await renderApp(services);

    await pressButton('Sign in');

    expect(server.listBodies('POST /auth/sign-in')).toMatchObject([{ signInCode: SIGN_IN_CODE }]);
    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', buildNetworkFailure()],
    ['refusing', buildErrorResponse(429, 'throttled')],
  ])('reports a failure when the server is %s', async (_, response) => {
    const { server } = await renderApp(createFakeServices());
    server.setRoute('POST /auth/sign-in', response);

    await pressButton('Sign in');

    expect(queryToast()).toHaveTextContent('Sign-in failed, try again');
    expect(getButton('Sign in')).toBeEnabled();
  });

  it('is busy until the server answers', async () => {
    const { server } = await renderApp(createFakeServices());
    server.setRoute('POST /auth/sign-in', createDeferredResponse().promise);

    await pressButton('Sign in');

    expect(getButton('Sign in')).toBeBusy();
  });
});

describe('a typed code', () => {
  it.each([
    ['with separators', 'ABCD-2345 EFGH-6789 JKMN-2345'],
    ['inside the shared message', 'Iscrivo sign-in code: ABCD 2345 EFGH 6789 JKMN 2345'],
  ])('opens Register when it is entered %s', async (_, text) => {
    const { server } = await renderApp(createFakeServices());

    await submitSignInCode(text);

    expect(server.listBodies('POST /auth/sign-in')).toMatchObject([{ signInCode: SIGN_IN_CODE }]);
    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });

  it('needs no reminder to save it', async () => {
    await renderApp(createFakeServices());

    await submitSignInCode(SIGN_IN_CODE);

    expect(queryButton('Save your sign-in code')).toBeNull();
  });

  it('is not sent when it is incomplete', async () => {
    const { server } = await renderApp(createFakeServices());

    await submitSignInCode('ABCD');

    expect(screen.getByText('A code has 24 letters and digits. This has 4.')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it.each([
    [/This code is not valid/, INVALID_SIGN_IN_CODE],
    [/Too many attempts/, buildErrorResponse(429, 'throttled')],
    [/Sign-in failed, try again/, buildNetworkFailure()],
  ])('stays in the field beside the error %s', async (message, response) => {
    const { server } = await renderApp(createFakeServices());
    server.setRoute('POST /auth/sign-in', response);

    await submitSignInCode(SIGN_IN_CODE);

    expect(screen.getByHintText(message)).toHaveDisplayValue(SIGN_IN_CODE);
  });

  it('leaves Business setup for the existing register', async () => {
    const { server } = await renderSignedInApp({ business: null });
    server.business = buildBusiness();

    await submitSignInCode(SIGN_IN_CODE);

    expect(queryHeading(BUSINESS_NAME)).toBeOnTheScreen();
  });
});

describe('a device that has signed out', () => {
  async function renderSignedOutApp() {
    const services = await renderSettings();
    await signOut();
    return services;
  }

  it('asks for a code instead of creating an account', async () => {
    const { server } = await renderSignedOutApp();

    await pressButton('Sign in');

    expect(queryHeading('Enter your sign-in code')).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/sign-in')).toEqual([]);
  });

  it('can still start a new register', async () => {
    const { server } = await renderSignedOutApp();
    server.business = null;

    await pressButton('Sign in');
    await pressButton('Start a new register');

    expect(queryHeading('Set up your business')).toBeOnTheScreen();
  });
});

describe('a session that the server has ended', () => {
  async function endSession(signInResponse: object) {
    const services = await renderMemberDetail();
    services.server.setRoute('GET /business', INVALID_SESSION, buildBusiness());
    services.server.setRoute('POST /auth/refresh', INVALID_SESSION);
    services.server.setRoute('POST /auth/sign-in', signInResponse);
    await services.server.emitEvent('session_ended');
    return services;
  }

  it('opens Sign-in with the reason when the code was revoked', async () => {
    await endSession(INVALID_SIGN_IN_CODE);

    expect(screen.getByText('This phone was signed out')).toBeOnTheScreen();
  });

  it('wipes the cached register when the code was revoked', async () => {
    const { stateStorage } = await endSession(INVALID_SIGN_IN_CODE);

    expect(stateStorage.dumpValues()).not.toContain('Bianchi');
  });

  it.each([
    ['the stored code is still valid', TOKENS],
    ['the new sign-in meets a network error', buildNetworkFailure()],
  ])('keeps the screen open when %s', async (_, signInResponse) => {
    await endSession(signInResponse);

    expect(queryHeading('Bianchi Giulia')).toBeOnTheScreen();
  });
});
