import { expect } from '@playwright/test';
import { openSignedInApp } from './support/device';
import { test } from './support/fixtures';
import { listDocumentRows, listMemberRows, listVerificationRows } from './support/tables';

test.beforeEach(async ({ account, app, page }) => {
  await account.enrolSpecimen('valid_card');
  await openSignedInApp(page, account);
  await app.pressRow('Rossi');
  await app.pressButton('Edit');
});

test('Edit corrects the person and the document without a verification', async ({
  account,
  app,
}) => {
  await app.getField('Place of birth').fill('Forlì (FC)');
  await app.getField('Document number').fill('CA48273KE');
  await app.pressButton('Save');

  await expect(app.getRow('CA48273KE')).toContainText('Current');
  expect(await listMemberRows(account)).toMatchObject([{ birth_place: 'Forlì (FC)' }]);
  expect(await listDocumentRows(account)).toMatchObject([
    { number: 'CA48273KE', edited_at: expect.any(String) },
  ]);
  expect(await listVerificationRows(account)).toHaveLength(1);
});

test('Edit keeps a field that was changed elsewhere while the form was open', async ({
  account,
  app,
}) => {
  await app.getField('Place of birth').fill('Portici (NA)');
  const [member] = await account.listMembers();
  await account.httpClient.patch(`/members/${member.id}`, { givenNames: 'Chiara Maria' });

  await app.pressButton('Save');

  await expect(app.getButton('Renew document')).toBeVisible();
  expect(await listMemberRows(account)).toMatchObject([
    { given_names: 'Chiara Maria', birth_place: 'Portici (NA)' },
  ]);
});

test("Edit refuses another member's document number and keeps the form", async ({
  account,
  app,
}) => {
  await account.enrolMember({ documentNumber: 'CB55555ZZ' });

  await app.getField('Document number').fill('CB55555ZZ');
  await app.pressButton('Save');

  await expect(app.getText('Another member has the same document or tax code.')).toBeVisible();
  await expect(app.getField('Document number')).toHaveValue('CB55555ZZ');
});
