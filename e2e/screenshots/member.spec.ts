import { PASSPORT_HOLDER_TAX_CODE } from '../../dev/specimens/specimens';
import { NO_EXPIRY_DATE } from '../../src/domain/dates';
import { createAccount } from '../support/account';
import { closeApp, openSignedInApp } from '../support/device';
import { drawSignature, setControls } from '../support/preview';
import { test } from './fixtures';
import { LONG_NOTICE } from './sample-data';

test('member with a signature and a history', async ({ app, page }) => {
  const { t } = app;
  const account = await createAccount();
  await setControls(page, { notificationPermission: 'granted' });
  await openSignedInApp(page, account);
  await app.pressButton(t('register.enrol'));
  await app.toggleCheckbox(t('privacy.acknowledge'));
  await drawSignature(page);
  await app.pressButton(t('common.continue'));
  await app.scanSpecimen('expired_passport');
  await app.getField(t('fields.taxCode')).fill(PASSPORT_HOLDER_TAX_CODE);
  await app.toggleCheckbox(t('review.flagsReviewed'));
  await app.pressButton(t('review.confirm.enrol'));
  await app.saveScreenshots('register-confirmed', t('plan.seePlans'));
  await app.waitForToastToHide();

  await app.pressRow('Ferrari');
  await app.saveScreenshots('member-expired', t('member.remind'));

  await app.pressButton(t('member.renew'));
  await app.scanSpecimen('renewed_passport');
  await app.pressButton(t('review.confirm.renew'));
  await app.waitForText(t('member.currentDocument'));
  await app.waitForToastToHide();
  await app.saveScreenshots('member');

  await app.pressRow('YA3492764');
  await app.scrollToEnd();
  await app.saveScreenshots('member-history');
  await app.pressRow(t('member.delete'));
  await app.saveScreenshots('member-delete-prompt', t('member.deleteMessage'));
  await app.dismissSheet();

  await app.pressButton(t('member.edit'));
  await app.saveScreenshots('member-edit', t('fields.surname'));
  await app.getField(t('fields.surname')).fill('Bianchi');
  await app.scrollToEnd();
  await app.saveScreenshots('member-edit-end');
  await app.pressButton(t('common.back'));
  await app.saveScreenshots('member-edit-discard-prompt', t('unsavedChanges.title'));

  await closeApp(page);
  await page.evaluate(() =>
    ['signatures', 'business'].forEach(name => localStorage.removeItem(`state:persist:${name}`)),
  );
  await account.httpClient.put('/business', {
    ...account.business,
    privacyNoticeText: LONG_NOTICE,
  });
  await page.goto('/');
  await app.waitForText('Ferrari');
  await setControls(page, { isOffline: true });
  await app.pressRow('Ferrari');
  await app.saveScreenshots('member-offline', t('member.signatureUnavailable'));
  await app.pressRow(t('member.readNotice', { version: 1 }));
  await app.saveScreenshots('notice-offline', t('errors.offline'));
});

test('minor', async ({ app, page }) => {
  const { t } = app;
  const account = await createAccount();
  const member = await account.enrolSpecimen('minor_card', {
    guardianName: 'Conti Paola',
    expiryDate: NO_EXPIRY_DATE,
  });
  await openSignedInApp(page, account, 'second-device');
  await app.pressRow('Conti');
  await app.saveScreenshots('member-minor', t('fields.guardianName'));

  await account.httpClient.delete(`/members/${member.id}`);
  await app.saveScreenshots('member-missing', t('errors.memberDeleted'));
});
