import { expect } from '@playwright/test';
import { findBinaryData } from './support/binary-data';
import { dumpTextStorage, waitForPersistedText } from './support/browser-storage';
import { openSignedInApp } from './support/device';
import { test } from './support/fixtures';
import { setControls } from './support/preview';

test.beforeEach(({ account, app }) => openSignedInApp(app.page, account));

test('a draft survives an offline restart with its correction and signature', async ({
  account,
  app,
  page,
}) => {
  await app.startSignedEnrolment();
  await app.scanSpecimen('valid_card');
  await app.getField('Place of birth').fill('Portici (NA)');
  await waitForPersistedText(page, 'Portici (NA)');

  await setControls(page, { isOffline: true });
  await app.restartApp();
  await app.pressButton('Enrol');
  await expect(page.getByRole('dialog')).toContainText('Rossi Chiara');
  await app.pressButton('Resume');
  await setControls(page, { isOffline: false });
  await app.confirmMember();

  expect(await account.listMembers()).toMatchObject([
    { surname: 'Rossi', birthPlace: 'Portici (NA)', consent: { hasSignature: true } },
  ]);
});

test('a persisted draft holds no photo', async ({ app, page }) => {
  await app.reviewEnrolment('valid_card');

  // The tax code is on the back, so the draft then includes both sides.
  await waitForPersistedText(page, 'RSSCHR92H54F839U');

  expect(findBinaryData(await dumpTextStorage(page))).toEqual([]);
});
