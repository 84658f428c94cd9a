import { createAccount } from '../support/account';
import { openSignedInApp } from '../support/device';
import { test } from './fixtures';

test('valid card', async ({ app, page }) => {
  const { t } = app;
  await openSignedInApp(page, await createAccount());
  await app.startEnrolment();
  await app.scanSpecimen('valid_card');
  await app.saveScreenshots('review', t('review.passedTitle'));

  await app.pressButton(t('common.back'));
  await app.saveScreenshots('review-rescan-prompt', t('review.rescanTitle'));
  await app.dismissSheet();
  await app.scrollToEnd();
  await app.saveScreenshots('review-end');

  await app.pressButton(new RegExp(t('fields.nationality')));
  await app.saveScreenshots('review-country', 'Albania');
  await page.getByRole('searchbox').fill('zzz');
  await app.saveScreenshots('review-country-no-match', t('form.noCountry'));
  await app.dismissSheet();

  const failRequests = await app.holdRequests('/members');
  await app.pressButton(t('review.confirm.enrol'));
  await app.saveScreenshots('review-busy');
  failRequests();
  await app.saveScreenshots('review-offline', t('errors.offline'));

  await page.unrouteAll();
  await app.pressButton(t('review.confirm.enrol'));
  await app.saveScreenshots('register-notification-prompt', t('notifications.offerTitle'));
});

for (const specimen of ['expired_passport', 'tax_code_mismatch_card', 'minor_card'] as const) {
  test(specimen, async ({ app, page }) => {
    await openSignedInApp(page, await createAccount());
    await app.startEnrolment();
    await app.scanSpecimen(specimen);
    await app.saveScreenshots(`review-${specimen}`, app.t('review.flagsReviewed'));
  });
}

test('invalid fields', async ({ app, page }) => {
  const { t } = app;
  await openSignedInApp(page, await createAccount());
  await app.startEnrolment();
  await app.scanSpecimen('expired_passport');
  await app.getField(t('fields.documentNumber')).fill('');
  await app.getField(t('fields.issueDate')).fill('31/02/2014');
  await app.getField(t('fields.taxCode')).fill('12345678901');
  await app.toggleCheckbox(t('review.flagsReviewed'));
  await app.pressButton(t('review.confirm.enrol'));
  await app.scrollToEnd();
  await app.saveScreenshots('review-invalid', t('review.invalidForm'));
});

test('duplicate', async ({ app, page }) => {
  const { t } = app;
  const account = await createAccount();
  await account.enrolSpecimen('expired_passport');
  await account.enrolSpecimen('valid_card');
  await openSignedInApp(page, account);
  await app.startEnrolment();
  await app.scanSpecimen('expired_passport');
  await app.saveScreenshots('duplicate', t('duplicate.title'));

  await app.pressButton(t('renewal.action'));
  await app.saveScreenshots('renewal-document-type', t('documentType.title'));
  await app.scanSpecimen('expired_passport');
  await app.saveScreenshots('renewal-on-file', t('renewal.onFileTitle'));

  await app.pressButton(t('review.scanAnother'));
  await app.scanSpecimen('valid_card');
  await app.saveScreenshots('renewal-conflict', t('duplicate.conflictTitle'));
});

test('namesake', async ({ app, page }) => {
  const { t } = app;
  const account = await createAccount();
  await account.enrolSpecimen('renewed_passport');
  await openSignedInApp(page, account);
  await app.startEnrolment();
  await app.scanSpecimen('expired_passport');
  await app.saveScreenshots('duplicate-namesake', t('duplicate.reasons.name'));

  await app.pressButton(t('renewal.action'));
  await app.getField(t('fields.surname')).fill('Ferraris');
  await app.getField(t('fields.birthDate')).fill('23/04/1958');
  await app.toggleCheckbox(t('review.flagsReviewed'));
  await app.pressButton(t('review.confirm.renew'));
  await app.saveScreenshots('renewal-different-person', t('renewal.differentMessage'));

  await app.pressButton(t('renewal.samePerson'));
  await app.saveScreenshots('renewal-earlier-expiry', t('renewal.earlierTitle'));
});
