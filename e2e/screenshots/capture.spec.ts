import type { PreviewControls } from '../../dev/preview/preview-state';
import { createAccount } from '../support/account';
import { openSignedInApp } from '../support/device';
import { drawSignature, setControls } from '../support/preview';
import { test } from './fixtures';
import { LONG_BUSINESS_NAME, LONG_NOTICE } from './sample-data';

test('privacy', async ({ app, page }) => {
  const { t } = app;
  await openSignedInApp(page, await createAccount());
  await app.pressButton(t('register.enrol'));
  await app.saveScreenshots('privacy', t('privacy.title'));

  await app.toggleCheckbox(t('privacy.acknowledge'));
  await drawSignature(page);
  await app.saveScreenshots('privacy-signed');
  await app.pressButton(t('common.continue'));
  await app.saveScreenshots('document-type', t('documentType.title'));

  await app.pressButton(t('common.close'));
  await app.saveScreenshots('draft-discard-prompt', t('enrolment.discardMessage'));
  await app.pressButton(t('enrolment.finishLater'));
  await app.saveScreenshots('register-draft', t('register.draftReminder'));
  await app.pressButton(t('register.enrol'));
  await app.saveScreenshots('draft-resume-prompt', t('enrolment.resumeMessage'));
});

test('privacy with a long notice', async ({ app, page }) => {
  await openSignedInApp(
    page,
    await createAccount({ name: LONG_BUSINESS_NAME, privacyNoticeText: LONG_NOTICE }),
  );
  await app.pressButton(app.t('register.enrol'));
  await app.saveScreenshots('privacy-long', app.t('privacy.title'));
  await app.scrollToEnd();
  await app.saveScreenshots('privacy-long-end');
});

test('card capture', async ({ app, page }) => {
  const { t } = app;
  await openSignedInApp(page, await createAccount());
  await app.startEnrolment();
  await app.chooseDocumentType('id_card');
  await app.saveScreenshots('capture-front', t('capture.targets.card_front.title'));
  await app.pressButton(t('capture.shutter'));
  await app.saveScreenshots('capture-front-read', t('capture.targets.card_front.read'));
  await app.pressButton(t('common.continue'));
  await app.saveScreenshots('capture-back-flip', t('capture.targets.card_back.title'));
  await page.getByRole('switch').click();
  await app.saveScreenshots('capture-back');

  const failures = {
    same_side: { cameraSide: 'front' },
    no_document: { cameraSide: 'blank' },
    ocr_failed: { cameraSide: 'requested', hasOcrFailure: true },
    camera_failed: { cameraFailure: 'capture' },
  } satisfies Record<string, Partial<PreviewControls>>;
  for (const failure of Object.keys(failures) as (keyof typeof failures)[]) {
    await setControls(page, failures[failure]);
    await app.pressButton(t('capture.shutter'));
    await app.saveScreenshots(`capture-${failure}`, t(`capture.problems.${failure}.title`));
    await app.pressButton(t('capture.retake'));
  }
});

test('passport capture', async ({ app, page }) => {
  const { t } = app;
  // The OCR engine never finishes loading, so the reading state stays on the screen.
  await page.context().route(/traineddata/, () => {});
  await openSignedInApp(page, await createAccount());
  await app.startEnrolment();
  await app.chooseDocumentType('passport');
  await app.saveScreenshots('capture-passport', t('capture.targets.passport_page.title'));
  await app.pressButton(t('capture.shutter'));
  await app.saveScreenshots('capture-reading', t('capture.reading'));
});

test('camera denied', async ({ app, page }) => {
  await setControls(page, { cameraPermission: 'denied' });
  await openSignedInApp(page, await createAccount());
  await app.startEnrolment();
  await app.chooseDocumentType('id_card');
  await app.saveScreenshots('capture-denied', app.t('capture.deniedTitle'));
});
