import { expect } from '@playwright/test';
import type { Account } from './support/account';
import { closeApp, openSignedInApp } from './support/device';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';
import { waitForLiveUpdates } from './support/network';
import type { ScenarioDriver } from './support/scenario-driver';
import { listVerificationRows, setTrialAge } from './support/tables';

const TRIAL_HOURS = 30 * 24;

/** The store completes the purchase, but its request fails until `page.unrouteAll()`. */
async function subscribeWithFailedRequest(app: ScenarioDriver, account: Account): Promise<void> {
  await app.page.route(`${API_URL}/entitlement/purchase`, route => route.abort());
  await Promise.all([waitForLiveUpdates(app.page), openSignedInApp(app.page, account)]);
  await app.pressRow('See plans');
  await app.pressButton('Subscribe');
  await app.waitForText('Your purchase is safe. The plan starts as soon as you are connected.');
  expect(await account.getEntitlement()).toMatchObject({ plan: 'none' });
}

test('a draft waits through the purchase when the trial ends during the enrolment', async ({
  account,
  app,
  page,
}) => {
  await account.enrolMembers(9);
  await openSignedInApp(page, account);
  await app.reviewEnrolment('valid_card');
  await app.getField('Place of birth').fill('Portici (NA)');
  await account.enrolMember();

  await app.pressButton('Confirm member');
  await app.waitForText('Subscribe to confirm this member. The details that you entered are kept.');
  await app.pressButton('Subscribe');

  await expect(app.getField('Place of birth')).toHaveValue('Portici (NA)');

  await app.confirmMember();

  await expect(app.getText('11/150')).toBeVisible();
  expect((await listVerificationRows(account))[10]).toMatchObject({ spent_trial: false });
});

test('a purchase that did not reach the server is recorded at the next launch', async ({
  account,
  app,
  page,
}) => {
  await subscribeWithFailedRequest(app, account);

  await closeApp(page);
  await page.unrouteAll();
  await page.goto('/');

  await expect(app.getText('0/150')).toBeVisible();
  expect(await account.getEntitlement()).toMatchObject({
    plan: 'starter_yearly',
    status: 'active',
  });
});

test('a purchase that did not reach the server is recorded once the server answers', async ({
  account,
  app,
  page,
}) => {
  await page.clock.install();
  await subscribeWithFailedRequest(app, account);

  await page.unrouteAll();
  await page.clock.fastForward('01:00');

  await expect(app.getText('0/150')).toBeVisible();
});

test('Enrol still starts in the last hour of the 30 days', async ({ account, app, page }) => {
  await setTrialAge(account, TRIAL_HOURS - 1);
  await openSignedInApp(page, account);
  await app.waitForText('10 verifications, 1 day left');

  await app.pressButton('Enrol');

  await expect(app.getText('I acknowledge')).toBeVisible();
});

test.describe('after 30 days, with verifications left', () => {
  test.beforeEach(async ({ account, app, page }) => {
    await account.enrolSpecimen('expired_passport');
    await setTrialAge(account, TRIAL_HOURS + 1);
    await openSignedInApp(page, account);
    await app.waitForText('The free trial has ended');
  });

  test('Enrol opens Plan', async ({ app }) => {
    await app.pressButton('Enrol');

    await expect(app.getText('Subscribe to enrol and renew.')).toBeVisible();
  });

  test('Member detail stays readable, and Renew opens Plan', async ({ app }) => {
    await app.pressRow('Ferrari');
    await expect(app.getRow('YA3492764')).toBeVisible();

    await app.pressButton('Renew document');

    await expect(app.getText('Subscribe to enrol and renew.')).toBeVisible();
  });
});

test('a device that declines the claim leaves the plan, and enrols under the trial', async ({
  account,
  app,
  page,
}) => {
  await account.buyPlan();
  await openSignedInApp(page, account, 'second-device');
  await app.waitForText('Use the plan on this device?');

  await app.pressButton('Not now');
  await app.reviewEnrolment('valid_card');
  await app.confirmMember();

  await expect(app.getText('9 verifications, 30 days left')).toBeVisible();
  expect(await account.getEntitlement()).toMatchObject({ status: 'active', isActiveDevice: true });
});
