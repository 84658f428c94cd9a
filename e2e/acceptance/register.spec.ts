import { expect } from '@playwright/test';
import { PASSPORT_HOLDER_TAX_CODE } from '../../dev/specimens/specimens';
import { openSignedInApp } from '../support/device';
import { test } from '../support/fixtures';
import { listDocumentRows } from '../support/tables';

test('check 5, search: a surname prefix and a spaced document number find the member', async ({
  account,
  app,
  page,
}) => {
  await account.enrolMember({ surname: 'Rossi', documentNumber: 'CA48273KF' });
  await account.enrolMember({ surname: 'Ambrosi' });
  await openSignedInApp(page, account);

  for (const query of ['ros', 'CA 48273 KF']) {
    await expect(app.getRow('Ambrosi')).toBeVisible();

    await page.getByRole('searchbox').pressSequentially(query);

    await expect(app.getRow('Ambrosi')).toBeHidden();
    await expect(app.getRow('Rossi')).toBeVisible();
    await app.pressButton('Clear the search');
  }
});

test('check 6, duplicate: a second scan is blocked, and offers Open and Renew', async ({
  account,
  app,
  page,
}) => {
  await account.enrolSpecimen('valid_card');
  await openSignedInApp(page, account);

  await app.reviewEnrolment('valid_card');

  await expect(page.getByRole('dialog')).toContainText('Rossi Chiara');
  await expect(app.getButton('Open existing member')).toBeVisible();
  await expect(app.getButton('Renew')).toBeVisible();

  await app.pressButton('Correct the details');
  await app.pressButton('Confirm member');

  await expect(page.getByRole('dialog')).toContainText('Already in the register');
  expect(await account.listMembers()).toHaveLength(1);
});

test('check 7, renewal: the same member gets the new document and leaves Expired', async ({
  account,
  app,
  page,
}) => {
  const member = await account.enrolSpecimen('expired_passport', {
    taxCode: PASSPORT_HOLDER_TAX_CODE,
  });
  await openSignedInApp(page, account);
  await app.pressButton('Expiry, 1 document to renew');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Expired · 1');

  await app.pressButton('Renew, Ferrari Marco');
  await app.scanSpecimen('renewed_passport');
  await app.confirmMember();

  await expect(app.getText('No expired documents')).toBeVisible();
  expect(await listDocumentRows(account)).toMatchObject([
    { member_id: member.id, expiry_date: '2024-03-11', current: false },
    { member_id: member.id, expiry_date: '2036-11-23', current: true },
  ]);

  await app.pressButton('Back');
  await app.pressRow('Ferrari');

  await expect(app.getRow('YC7263948')).toContainText(/Current.*23\/11\/2036/);
  await expect(app.getRow('YA3492764')).toContainText('11/03/2024');
});
