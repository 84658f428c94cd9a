import { createAccount } from '../support/account';
import { openSignedInApp } from '../support/device';
import { getDateFromToday } from '../support/members';
import { setControls } from '../support/preview';
import { test } from './fixtures';
import { createSampleRegister, LONG_BUSINESS_NAME, LONG_NOTICE, LONG_SURNAME } from './sample-data';

test('new register', async ({ app, page }) => {
  const { t } = app;
  await page.goto('/');
  await app.pressButton(t('signIn.submit'));
  await app.getField(t('business.name')).fill('Studio Danza Aurora');
  await page.getByRole('radio', { name: t('businessTypes.dance_school') }).click();
  await app.getField(t('notice.label')).fill(LONG_NOTICE);
  await app.pressButton(t('setup.submit'));
  await app.saveScreenshots('register-empty', t('register.emptyTitle'));

  await app.pressRow(t('signInCode.reminder'));
  await app.saveScreenshots('register-sign-in-code', t('signInCode.message'));
  await app.dismissSheet();

  await app.pressButton(t('expiry.header'));
  await app.saveScreenshots('expiry-expired-empty', t('expiry.empty.expired.title'));
  await page.getByRole('tab').last().click();
  await app.saveScreenshots('expiry-expiring-empty', t('expiry.empty.expiring.title'));
});

test('register with members', async ({ app, page }) => {
  const { t } = app;
  await openSignedInApp(page, await createSampleRegister());
  await app.saveScreenshots('register', 'Amato');

  const searchField = page.getByRole('searchbox');
  await searchField.fill('d');
  await app.saveScreenshots('register-search-short', t('register.shortQueryTitle'));
  await searchField.fill('dang');
  await app.saveScreenshots('register-search');
  await searchField.fill('zzz');
  await app.saveScreenshots('register-search-no-match', t('register.noMatchTitle'));
  await app.pressButton(t('common.clearSearch'));

  await app.pressRow(t('expiry.header'));
  await app.saveScreenshots('expiry-expired', t('renewal.action'));
  await page.getByRole('tab').last().click();
  await app.saveScreenshots('expiry-expiring');

  await setControls(page, { isOffline: true });
  await app.saveScreenshots('expiry-offline', t('offline.title'));
  await app.pressButton(t('common.back'));
  await app.saveScreenshots('register-offline', t('offline.title'));
});

test('register loading', async ({ app, page }) => {
  const failRequests = await app.holdRequests('/members');
  await openSignedInApp(page, await createAccount());
  await app.saveScreenshots('register-loading', app.t('plan.seePlans'));

  failRequests();
  await app.saveScreenshots('register-error', app.t('register.loadFailed'));
});

test('full register with long texts', async ({ app, page }) => {
  const { t } = app;
  const account = await createAccount({ name: LONG_BUSINESS_NAME, privacyNoticeText: LONG_NOTICE });
  await account.buyPlan();
  await account.enrolMember({
    surname: LONG_SURNAME,
    givenNames: 'Maria Pia Antonietta',
    birthPlace: 'San Valentino in Abruzzo Citeriore (PE)',
    nationality: 'VCT',
    expiryDate: getDateFromToday(-1),
  });
  await account.enrolMembers(149);
  await openSignedInApp(page, account);
  await app.saveScreenshots('register-full', 'Amato');

  await app.pressButton(t('register.enrol'));
  await app.saveScreenshots('register-cap-prompt', t('enrolment.capTitle'));
  await app.dismissSheet();

  await page.getByRole('searchbox').fill('se');
  await app.saveScreenshots('register-long-surname', LONG_SURNAME);
  await app.pressRow(t('expiry.header'));
  await app.saveScreenshots('expiry-long-surname', t('renewal.action'));
  await app.getText(LONG_SURNAME).click();
  await app.saveScreenshots('member-long-surname', t('member.renew'));
  await app.pressRow(t('member.readNotice', { version: 1 }));
  await app.saveScreenshots('notice-long', t('notice.version', { version: 1 }));

  await page.reload();
  await app.pressButton(t('settings.header'));
  await app.saveScreenshots('settings-long-name', t('settings.preferences'));
  await app.pressRow(t('notice.label'));
  await app.saveScreenshots('notice-editor-long', t('notice.hint'));
});
