import { screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../support/app/fake-server';
import { drawSignature, SIGNATURE_PNG } from '../../support/app/FakeSignaturePad';
import { BUSINESS_NAME, EXPIRING_MEMBER, OFFLINE_MESSAGE } from '../../support/app/fixtures';
import { postponeDraft, renderSettings, signOut } from '../../support/app/flows';
import { enterText, pressButton } from '../../support/app/interactions';
import { countStackScreens } from '../../support/app/phone';
import { getButton, queryButton, queryHeading, queryToast } from '../../support/app/queries';
import { renderSignedInApp } from '../../support/app/render-app';
import { buildErrorResponse, buildNetworkFailure } from '../../support/fake-transport';

const DELETE_PROMPT = 'Type “Palestra Aurora” to confirm';

async function deleteBusiness() {
  await pressButton('Delete business');
  await enterText(DELETE_PROMPT, BUSINESS_NAME);
  await pressButton('Delete everything');
}

describe('replacing the sign-in code', () => {
  const NEW_CODE = 'WXYZ6789WXYZ6789WXYZ6789';

  async function answerReplacePrompt(choice: string, response: object = { signInCode: NEW_CODE }) {
    const services = await renderSettings();
    services.server.setRoute('POST /auth/sign-in-code', response);
    await pressButton('Sign-in code');
    await pressButton('Replace the code');
    await pressButton(choice);
    return services;
  }

  it('shows the new code', async () => {
    await answerReplacePrompt('Replace the code');

    expect(screen.getByText(/^WXYZ 6789/)).toBeOnTheScreen();
  });

  it('brings back the reminder to save it', async () => {
    await answerReplacePrompt('Replace the code');

    await pressButton('Close');
    await pressButton('Back');

    expect(queryButton('Save your sign-in code')).toBeOnTheScreen();
  });

  it('shows the new code when its first sign-in fails', async () => {
    const { server } = await answerReplacePrompt('Cancel');
    server.setRoute('POST /auth/sign-in', buildNetworkFailure());

    await pressButton('Sign-in code');
    await pressButton('Replace the code');
    await pressButton('Replace the code');

    expect(screen.getByText(/^WXYZ 6789/)).toBeOnTheScreen();
    expect(queryToast()).toHaveTextContent(/as soon as you are connected/);
  });

  it('keeps the old code after Cancel', async () => {
    const { secretStorage } = await answerReplacePrompt('Cancel');

    expect(secretStorage.dumpValues()).toContain(SIGN_IN_CODE);
  });

  it('needs a connection', async () => {
    await answerReplacePrompt('Replace the code', buildNetworkFailure());

    expect(queryToast()).toHaveTextContent(OFFLINE_MESSAGE);
  });
});

describe('signing out', () => {
  it('shows the code first', async () => {
    await renderSettings();

    await pressButton('Sign out');

    expect(screen.getByText('ABCD 2345 EFGH 6789 JKMN 2345')).toBeOnTheScreen();
  });

  it('ends the session on the server', async () => {
    const { server } = await renderSettings();

    await signOut();

    expect(server.listRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  it('works without a connection', async () => {
    const { server } = await renderSettings();
    server.failAllRequests();

    await signOut();

    expect(queryButton('Sign in')).toBeOnTheScreen();
  });
});

describe('deleting the business', () => {
  it('is disabled until the whole name is typed', async () => {
    await renderSettings();
    await pressButton('Delete business');

    await enterText(DELETE_PROMPT, 'Palestra');

    expect(getButton('Delete everything')).toBeDisabled();
  });

  it('warns that a subscription is cancelled in the store', async () => {
    await renderSettings();

    await pressButton('Delete business');

    expect(screen.getByText(/cancel it in the store/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { server } = await renderSettings();
    server.failAllRequests();

    await deleteBusiness();

    expect(queryToast()).toHaveTextContent(OFFLINE_MESSAGE);
    expect(getButton('Delete everything')).toBeEnabled();
  });

  it('shows no error when an earlier attempt has already deleted it', async () => {
    const { server } = await renderSettings();
    server.setRoute('DELETE /business', buildErrorResponse(401, 'invalid_session'));
    server.setRoute('POST /auth/refresh', buildErrorResponse(401, 'invalid_session'));
    server.setRoute('POST /auth/sign-in', buildErrorResponse(401, 'invalid_sign_in_code'));

    await deleteBusiness();

    expect(queryButton('Sign in')).toBeOnTheScreen();
    expect(queryToast()).toBeNull();
  });

  it('lets Sign in create a new account at once', async () => {
    const { server } = await renderSettings();
    await deleteBusiness();

    await pressButton('Sign in');

    expect(queryHeading('Set up your business')).toBeOnTheScreen();
    expect(server.listBodies('POST /auth/sign-in')).toEqual([{ deviceId: 'device-1' }]);
  });
});

describe.each([
  ['signing out', signOut],
  ['deleting the business', deleteBusiness],
])('after %s', (_, endSession) => {
  async function renderEndedSession() {
    const services = await renderSignedInApp({ members: [EXPIRING_MEMBER] });
    await pressButton('Enrol');
    await drawSignature();
    await postponeDraft();
    await pressButton('Settings');
    services.sharing.removeSharedFiles.mockClear();
    await endSession();
    return services;
  }

  it('Sign-in is the only screen', async () => {
    await renderEndedSession();

    expect(queryButton('Sign in')).toBeOnTheScreen();
    expect(countStackScreens()).toBe(1);
  });

  it('the device holds no cache, draft, credentials, export, notification or socket', async () => {
    const services = await renderEndedSession();

    expect(services.stateStorage.dumpValues()).not.toMatch(/Neri|Aurora/);
    expect(services.stateStorage.dumpValues()).not.toContain(SIGNATURE_PNG);
    expect(services.secretStorage.dumpValues()).toBe('');
    expect(services.sharing.removeSharedFiles).toHaveBeenCalled();
    expect(services.notifications.schedule).toEqual([]);
    expect(services.server.sockets).toMatchObject([{ isClosed: true }]);
  });
});
