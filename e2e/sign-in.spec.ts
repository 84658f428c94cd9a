import { expect } from '@playwright/test';
import { waitForPersistedText } from './support/browser-storage';
import { closeApp, openSignedInApp } from './support/device';
import { test } from './support/fixtures';
import { findOnDevice } from './support/personal-data';

test.beforeEach(async ({ account, app }) => {
  await account.enrolSpecimen('valid_card');
  await openSignedInApp(app.page, account);
});

test('the code shown at sign-out reopens the register, in any case and spacing', async ({
  app,
}) => {
  await app.pressButton('Settings');
  await app.pressRow('Sign out');
  const signInCode = await app.readSignInCode();
  await app.pressSheetButton('Sign out');
  const typedCode = signInCode
    .toLowerCase()
    .replace(/\s/g, ' - ')
    .replaceAll('0', 'O')
    .replaceAll('1', 'l');

  await app.pressButton('Sign in');
  await app.submitSignInCode(` ${typedCode} `);

  await expect(app.getRow('Rossi Chiara')).toBeVisible();
});

test('signing out ends the session on the server', async ({ account, app }) => {
  await app.pressButton('Settings');

  await app.pressRow('Sign out');
  await app.pressSheetButton('Sign out');

  // `account` holds a copy of the device's access token.
  await expect(() => expect(account.listMembers()).rejects.toThrow('invalid_session')).toPass();
});

test('replacing the code signs the other device out at its next launch', async ({
  account,
  app,
  secondApp,
}) => {
  await openSignedInApp(secondApp.page, account, 'second-device');
  await waitForPersistedText(secondApp.page, 'Rossi');
  await closeApp(secondApp.page);

  await app.replaceSignInCode();
  await secondApp.page.goto('/');

  await expect(secondApp.getText('This phone was signed out')).toBeVisible();
  await expect
    .poll(() => findOnDevice(secondApp.page, ['Rossi', account.session.signInCode]))
    .toEqual([]);
});

test('after a replacement, only the new code opens the register', async ({
  account,
  app,
  secondApp,
}) => {
  const newCode = await app.replaceSignInCode();
  await secondApp.page.goto('/');
  await secondApp.pressButton('I already have a sign-in code');

  await secondApp.submitSignInCode(account.session.signInCode);

  await expect(secondApp.getText('This code is not valid')).toBeVisible();

  await secondApp.submitSignInCode(newCode);

  await expect(secondApp.getRow('Rossi Chiara')).toBeVisible();
});

test('a device whose session has ended signs in again with its stored code', async ({
  account,
  app,
  page,
}) => {
  await closeApp(page);
  await account.enrolMember({ surname: 'Bianchi' });
  await account.httpClient.post('/auth/sign-out');

  await page.goto('/');

  await expect(app.getRow('Bianchi')).toBeVisible();
});
