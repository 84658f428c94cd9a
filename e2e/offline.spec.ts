import { expect } from '@playwright/test';
import { PASSPORT_HOLDER_TAX_CODE } from '../dev/specimens/specimens';
import { waitForPersistedText } from './support/browser-storage';
import { openSignedInApp } from './support/device';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';
import { waitForLiveUpdates } from './support/network';
import { setControls } from './support/preview';
import { listDocumentRows, listMemberRows } from './support/tables';

const OFFLINE_NOTICE = 'Showing the register as of';

test.beforeEach(async ({ account, app, page }) => {
  await account.enrolSpecimen('expired_passport', { taxCode: PASSPORT_HOLDER_TAX_CODE });
  await account.enrolMember({ surname: 'Bianchi' });
  await Promise.all([waitForLiveUpdates(page), openSignedInApp(page, account)]);
  await app.waitForText('8 verifications, 30 days left');
  await waitForPersistedText(page, 'Ferrari');
});

test.describe('a cold start without a connection', () => {
  test.beforeEach(async ({ app, page }) => {
    await setControls(page, { isOffline: true });
    await app.restartApp();
  });

  test('shows the cached Register with the notice', async ({ app }) => {
    await expect(app.getText('You’re offline')).toBeVisible();
    await expect(app.getText(OFFLINE_NOTICE)).toBeVisible();
    await expect(app.getRow('Bianchi')).toContainText('Valid');
    await expect(app.getRow('Ferrari Marco')).toContainText('Expired');
  });

  test('searches the cache', async ({ app, page }) => {
    await page.getByRole('searchbox').fill(PASSPORT_HOLDER_TAX_CODE);

    await expect(app.getRow('Bianchi')).toBeHidden();
    await expect(app.getRow('Ferrari Marco')).toBeVisible();
  });

  test('shows the cached Expiry with the notice', async ({ app }) => {
    await app.pressRow('Expiry');

    await expect(app.getButton('Renew, Ferrari Marco')).toBeVisible();
    await expect(app.getText(OFFLINE_NOTICE)).toBeVisible();
  });

  test('shows the detail of a member who was never opened online', async ({ app }) => {
    await app.pressRow('Ferrari');

    await expect(app.getText(PASSPORT_HOLDER_TAX_CODE)).toBeVisible();
    await expect(app.getRow('YA3492764')).toContainText('11/03/2024');
    await expect(app.getText(OFFLINE_NOTICE)).toBeVisible();
  });

  test('fetches what it missed and removes the notice on reconnection', async ({
    account,
    app,
    page,
  }) => {
    await app.waitForText(OFFLINE_NOTICE);
    await account.enrolMember({ surname: 'Colombo' });

    await setControls(page, { isOffline: false });

    await expect(app.getRow('Colombo')).toBeVisible();
    await expect(app.getText(OFFLINE_NOTICE)).toBeHidden();
  });
});

test('an offline enrolment keeps its form, and succeeds after reconnection', async ({
  account,
  app,
  context,
}) => {
  await app.reviewEnrolment('valid_card');
  await app.getField('Place of birth').fill('Portici (NA)');
  await context.setOffline(true);

  await app.pressButton('Confirm member');

  await app.waitForOfflineError();
  await expect(app.getField('Place of birth')).toHaveValue('Portici (NA)');
  expect(await listMemberRows(account)).toHaveLength(2);

  await context.setOffline(false);
  await app.confirmMember();

  expect((await listMemberRows(account))[2]).toMatchObject({
    surname: 'Rossi',
    birth_place: 'Portici (NA)',
  });
});

test('an offline renewal keeps its form, and succeeds after reconnection', async ({
  account,
  app,
  context,
}) => {
  await app.reviewRenewal('Ferrari', 'renewed_passport');
  await context.setOffline(true);

  await app.pressButton('Confirm member');

  await app.waitForOfflineError();
  await expect(app.getField('Document number')).toHaveValue('YC7263948');
  expect(await listDocumentRows(account)).toHaveLength(2);

  await context.setOffline(false);
  await app.confirmMember();

  await expect(app.getRow('YC7263948')).toContainText('Current');
});

test('an offline deletion keeps the member, and succeeds after reconnection', async ({
  account,
  app,
  context,
}) => {
  await app.pressRow('Ferrari');
  await context.setOffline(true);

  await app.requestMemberDeletion();

  await app.waitForOfflineError();
  await expect(app.getRow('YA3492764')).toBeVisible();
  expect(await account.listMembers()).toHaveLength(2);

  await context.setOffline(false);
  await app.requestMemberDeletion();

  await expect(app.getRow('Bianchi')).toBeVisible();
  expect(await account.listMembers()).toMatchObject([{ surname: 'Bianchi' }]);
});

test('the notice that one failed request raises goes away while the server answers', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.pressButton('Settings');
  await app.pressRow('Palestra Aurora');
  await app.getField('Business name').fill('Palestra Boreale');
  await page.route(`${API_URL}/business`, route => route.abort(), { times: 1 });
  await app.pressButton('Save');
  await app.waitForOfflineError();

  await app.pressButton('Save');
  await expect(app.getRow('Palestra Boreale')).toBeVisible();
  await app.pressButton('Back');
  await page.clock.fastForward('01:00');

  await expect(app.getRow('Bianchi')).toBeVisible();
  await expect(app.getText(OFFLINE_NOTICE)).toBeHidden();
});
