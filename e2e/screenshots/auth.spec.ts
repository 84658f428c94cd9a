import { createAccount } from '../support/account';
import { openSignedInApp, writeStoredSlice } from '../support/device';
import { test } from './fixtures';

test('sign-in', async ({ app, page }) => {
  const { t } = app;
  await page.goto('/');
  await app.saveScreenshots('sign-in', t('signIn.featurePhotos'));

  await app.pressButton(t('signIn.haveCode'));
  await app.saveScreenshots('sign-in-code', t('signIn.codeTitle'));
  await app.getField(t('signInCode.label')).fill('7K4M QX2D 9HTB W6RA 3NFE 8VJC');
  await app.pressButton(t('signIn.codeSubmit'));
  await app.saveScreenshots('sign-in-code-invalid', t('signIn.codeInvalid'));
  await app.dismissSheet();

  const failRequests = await app.holdRequests('/auth/sign-in');
  await app.pressButton(t('signIn.submit'));
  await app.saveScreenshots('sign-in-busy');
  failRequests();
  await app.saveScreenshots('sign-in-error', t('signIn.failed'));
});

test('business setup', async ({ app, page }) => {
  const { t } = app;
  await page.goto('/');
  await app.pressButton(t('signIn.submit'));
  await app.saveScreenshots('setup', t('setup.title'));

  await app.pressButton(t('setup.submit'));
  await app.saveScreenshots('setup-invalid', t('validation.required'));

  await app.getField(t('business.name')).fill('Studio Danza Aurora');
  await page.getByRole('radio', { name: t('businessTypes.dance_school') }).click();
  await app.pressButton(t('notice.useTemplate'));
  await app.scrollToEnd();
  await app.saveScreenshots('setup-template');

  await app.pressButton(t('notice.useTemplate'));
  await app.saveScreenshots('setup-template-prompt', t('notice.replaceTitle'));
});

test('revoked session', async ({ app, page }) => {
  const { t } = app;
  const account = await createAccount();
  await account.httpClient.delete('/business');
  await openSignedInApp(page, account);
  await app.saveScreenshots('sign-in-revoked', t('signIn.revokedTitle'));

  await app.pressButton(t('signIn.submit'));
  await app.saveScreenshots('sign-in-returning', t('signIn.newRegister'));
});

test('business loading', async ({ app, page }) => {
  const failRequests = await app.holdRequests('/business');
  await openSignedInApp(page, await createAccount());
  await page.getByRole('progressbar').waitFor();
  await app.saveScreenshots('business-loading');

  failRequests();
  await app.saveScreenshots('business-loading-error', app.t('register.loadFailed'));
});

test('crash', async ({ app, page }) => {
  // An id without its member passes the top-level check of stored state, and fails in rendering.
  await writeStoredSlice(page, 'members', { ids: ['missing'], entities: {}, syncedAt: 1 });
  await app.holdRequests('/members');
  await openSignedInApp(page, await createAccount());
  await app.saveScreenshots('crash', app.t('crash.title'));
});
