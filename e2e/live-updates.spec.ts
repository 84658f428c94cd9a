import { expect } from '@playwright/test';
import { openSignedInApp } from './support/device';
import { test } from './support/fixtures';
import { waitForLiveUpdates } from './support/network';
import { setControls } from './support/preview';

// `app` makes each change. `secondApp` stays open, and is never reloaded.
test.beforeEach(async ({ account, secondApp }) => {
  await account.buyPlan();
  await account.enrolMember({ surname: 'Bianchi' });
  await Promise.all([waitForLiveUpdates(secondApp.page), openSignedInApp(secondApp.page, account)]);
  await secondApp.waitForText('1/150');
});

test.beforeEach(({ account, app }) => openSignedInApp(app.page, account, 'device-without-plan'));

test("a device shows another device's enrolment", async ({ app, secondApp }) => {
  await app.pressButton('Not now');

  await app.reviewEnrolment('valid_card');
  await app.confirmMember();

  await expect(secondApp.getRow('Rossi Chiara')).toBeVisible();
  await expect(secondApp.getText('2/150')).toBeVisible();
});

test("a device shows another device's deletion of the member that it has open", async ({
  app,
  secondApp,
}) => {
  await secondApp.pressRow('Bianchi');
  await app.pressButton('Not now');

  await app.pressRow('Bianchi');
  await app.requestMemberDeletion();

  await expect(secondApp.getText('This member is no longer in the register.')).toBeVisible();
});

test('a device drops to the trial when another device claims the plan', async ({
  app,
  secondApp,
}) => {
  await app.pressButton('Use on this device');

  await expect(secondApp.getText('10 verifications, 30 days left')).toBeVisible();
});

test('a device is signed out when another device replaces the sign-in code', async ({
  app,
  secondApp,
}) => {
  await app.pressButton('Not now');

  await app.replaceSignInCode();

  await expect(secondApp.getText('This phone was signed out')).toBeVisible();
});

test('a device receives events again after its socket reconnects', async ({ app, secondApp }) => {
  await setControls(secondApp.page, { isOffline: true });
  await secondApp.waitForText('You’re offline');
  await Promise.all([
    waitForLiveUpdates(secondApp.page),
    setControls(secondApp.page, { isOffline: false }),
  ]);

  await app.pressButton('Use on this device');

  await expect(secondApp.getText('10 verifications, 30 days left')).toBeVisible();
});
