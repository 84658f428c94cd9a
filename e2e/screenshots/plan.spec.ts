import type { Page } from '@playwright/test';
import type { Entitlement } from '../../src/types/api';
import { createAccount } from '../support/account';
import { openSignedInApp } from '../support/device';
import { API_URL } from '../support/environment';
import { setControls } from '../support/preview';
import { test } from './fixtures';
import { createSampleRegister } from './sample-data';

/** For the states that only the passage of time produces. */
async function overrideEntitlement(page: Page, overrides: Partial<Entitlement>): Promise<void> {
  await page.route(`${API_URL}/entitlement`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

test('purchase', async ({ app, page }) => {
  const { t } = app;
  await setControls(page, { billingOutcome: 'failure' });
  await openSignedInApp(page, await createAccount());
  await app.pressRow(t('plan.seePlans'));
  await app.saveScreenshots('plan-store-unreachable', t('plan.storeUnreachable'));

  await setControls(page, { billingOutcome: 'success' });
  await app.pressButton(t('common.retry'));
  await app.saveScreenshots('plan-trial', t('plan.products.starter_yearly'));
  await app.pressButton(t('plan.restore'));
  await app.saveScreenshots('plan-nothing-to-restore', t('plan.nothingToRestore'));
  await app.waitForToastToHide();

  const failRequests = await app.holdRequests('/entitlement/purchase');
  await app.pressButton(t('plan.subscribe'));
  await app.scrollToEnd();
  await app.saveScreenshots('plan-busy');
  failRequests();
  await app.saveScreenshots('plan-purchase-pending', t('plan.purchasePending'));

  await page.unrouteAll();
  await page.reload();
  await app.pressRow(t('plan.title'));
  await app.saveScreenshots('plan-active', t('plan.paidUntil'));
});

test('plan loading', async ({ app, page }) => {
  const { t } = app;
  const failRequests = await app.holdRequests('/entitlement');
  await openSignedInApp(page, await createAccount());
  await app.pressButton(t('settings.header'));
  await app.pressRow(t('plan.header'));
  await app.saveScreenshots('plan-loading');
  failRequests();
  await app.saveScreenshots('plan-error', t('plan.loadFailed'));
});

test('trial used up', async ({ app, page }) => {
  const { t } = app;
  const account = await createAccount();
  await account.enrolMembers(10);
  await openSignedInApp(page, account);
  await app.saveScreenshots('register-trial-ended', t('plan.trialEnded.verifications'));
  await app.pressButton(t('register.enrol'));
  await app.saveScreenshots('plan-trial-ended', t('plan.subscribeToContinue'));
});

test('grace', async ({ app, page }) => {
  const { t } = app;
  await overrideEntitlement(page, { status: 'grace' });
  await openSignedInApp(page, await createSampleRegister());
  await app.saveScreenshots('register-grace', t('plan.graceMessage'));
  await app.pressRow(t('plan.title'));
  await app.saveScreenshots('plan-grace', t('plan.paidUntil'));
});

test('expired plan', async ({ app, page }) => {
  const { t } = app;
  await overrideEntitlement(page, { status: 'expired', trialDaysLeft: 0 });
  await openSignedInApp(page, await createSampleRegister());
  await app.saveScreenshots('register-plan-expired', t('plan.seePlans'));
  await app.pressRow(t('plan.seePlans'));
  await app.saveScreenshots('plan-expired', t('plan.subscribeToContinue'));
});

test('plan on another device', async ({ app, page }) => {
  const { t } = app;
  await openSignedInApp(page, await createSampleRegister(), 'second-device');
  await app.saveScreenshots('register-claim-prompt', t('plan.claimMessage'));
  await app.pressButton(t('common.notNow'));
  await app.pressRow(t('plan.seePlans'));
  await app.saveScreenshots('plan-other-device', t('plan.otherDeviceMessage'));
});
