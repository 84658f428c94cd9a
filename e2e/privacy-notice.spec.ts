import { expect } from '@playwright/test';
import { openSignedInApp } from './support/device';
import { test } from './support/fixtures';

const NEW_NOTICE = 'From this season we also share your name and birth date with our insurer.';

test.beforeEach(async ({ account, app, page }) => {
  await account.enrolMember({ surname: 'Bianchi' });
  await openSignedInApp(page, account);
  await app.pressButton('Settings');
  await app.pressRow('Privacy notice');
  await app.getField('Privacy notice').fill(NEW_NOTICE);
  await app.pressButton('Save');
  await expect(app.getRow('Privacy notice')).toContainText('Version 2');
});

test('after a notice edit, an existing member keeps the version that they read', async ({
  account,
  secondApp,
}) => {
  // This device never cached version 1, so its text comes from the server.
  await openSignedInApp(secondApp.page, account, 'second-device');

  await secondApp.pressRow('Bianchi');
  await secondApp.pressRow('Read version 1');

  await expect(secondApp.getText(account.business.privacyNoticeText)).toBeVisible();
});

test('after a notice edit, a new member acknowledges the new version', async ({ account, app }) => {
  await app.pressButton('Back');

  await app.pressButton('Enrol');
  await app.waitForText(NEW_NOTICE);
  await app.toggleCheckbox('I acknowledge');
  await app.pressButton('Continue');
  await app.scanSpecimen('valid_card');
  await app.confirmMember();

  expect(await account.listMembers()).toMatchObject([
    { surname: 'Bianchi', consent: { noticeVersion: 1 } },
    { surname: 'Rossi', consent: { noticeVersion: 2 } },
  ]);
});
