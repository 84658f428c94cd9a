import { expect } from '@playwright/test';
import { openSignedInApp } from './support/device';
import { test } from './support/fixtures';
import { setControls } from './support/preview';
import type { ScenarioDriver } from './support/scenario-driver';
import { listDocumentRows, listMemberRows } from './support/tables';

const CARD_HOLDER_ROW = {
  surname: 'Rossi',
  given_names: 'Chiara',
  birth_date: '1992-06-14',
  birth_place: 'Napoli (NA)',
  sex: 'F',
  tax_code: 'RSSCHR92H54F839U',
  nationality: 'ITA',
  guardian_name: '',
  status: 'confirmed',
};

const CARD_ROW = {
  type: 'id_card',
  number: 'CA48273KF',
  issuing_country: 'ITA',
  issue_date: '2026-09-18',
  expiry_date: '2036-06-14',
  current: true,
  overridden_flags: false,
};

async function capturePhoto(app: ScenarioDriver, expectedResult: string): Promise<void> {
  await app.pressButton('Take the photo');
  await app.waitForText(expectedResult);
  await app.pressButton('Continue');
}

test.beforeEach(({ account, app }) => openSignedInApp(app.page, account));

test('the photos of an ID card reach PostgreSQL and Register with every field right', async ({
  account,
  app,
}) => {
  await app.reviewEnrolment('valid_card');
  await app.confirmMember();

  expect(await listMemberRows(account)).toMatchObject([CARD_HOLDER_ROW]);
  expect(await listDocumentRows(account)).toMatchObject([CARD_ROW]);
  await expect(app.getRow('Rossi Chiara')).toContainText(/ID card · until 14\/06\/2036.*Valid/);
});

test('the sides of a card in the wrong order give the same record', async ({
  account,
  app,
  page,
}) => {
  await app.startEnrolment();
  await app.pressRow('ID card');

  await setControls(page, { specimen: 'valid_card', cameraSide: 'back' });
  await capturePhoto(app, 'Back read');
  await app.waitForText('Photograph the front');
  await setControls(page, { cameraSide: 'front' });
  await capturePhoto(app, 'Front read');
  await app.confirmMember();

  expect(await listMemberRows(account)).toMatchObject([CARD_HOLDER_ROW]);
  expect(await listDocumentRows(account)).toMatchObject([CARD_ROW]);
});

test('a passport photographed after choosing ID card is stored as a passport', async ({
  account,
  app,
  page,
}) => {
  await app.startEnrolment();
  await app.pressRow('ID card');

  await setControls(page, { specimen: 'renewed_passport' });
  await capturePhoto(app, 'Passport read');
  await app.getField('Tax code').fill('FRRMRC85D23A944E');
  await app.confirmMember();

  expect(await listMemberRows(account)).toMatchObject([
    {
      surname: 'Ferrari',
      given_names: 'Marco',
      birth_date: '1985-04-23',
      birth_place: 'Bologna (BO)',
      sex: 'M',
      tax_code: 'FRRMRC85D23A944E',
    },
  ]);
  expect(await listDocumentRows(account)).toMatchObject([
    { type: 'passport', number: 'YC7263948', issue_date: '2026-11-24', expiry_date: '2036-11-23' },
  ]);
});

test("a minor's card is confirmed without flags once a guardian is named", async ({
  account,
  app,
}) => {
  await app.reviewEnrolment('minor_card');
  await expect(app.getCheck('Warning: Under 18')).toBeVisible();

  await app.getField('Parent or guardian').fill('Laura Conti');
  await expect(app.getCheck('Passed: Minor, guardian recorded')).toBeVisible();
  await app.confirmMember();

  expect(await listMemberRows(account)).toMatchObject([
    { given_names: 'Martina', birth_date: '2024-05-17', guardian_name: 'Laura Conti' },
  ]);
  expect(await listDocumentRows(account)).toMatchObject([{ overridden_flags: false }]);
});

test('a flagged document is stored with its failed check and the override', async ({
  account,
  app,
}) => {
  await app.reviewEnrolment('expired_passport');

  await app.toggleCheckbox('I have reviewed the flags');
  await app.confirmMember();

  const [document] = await listDocumentRows(account);
  expect(document.overridden_flags).toBe(true);
  expect(document.checks).toContainEqual({ code: 'expired', result: 'fail', detail: '2024-03-11' });
});
