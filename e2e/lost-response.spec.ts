import { expect } from '@playwright/test';
import { PASSPORT_HOLDER_TAX_CODE } from '../dev/specimens/specimens';
import type { Account } from './support/account';
import { openSignedInApp } from './support/device';
import { test } from './support/fixtures';
import { dropNextPostResponse } from './support/network';
import type { ScenarioDriver } from './support/scenario-driver';
import { listDocumentRows, listMemberRows, listVerificationRows } from './support/tables';

/** Leaves the app on Review with the offline error, although the server has committed. */
async function confirmWithLostResponse(app: ScenarioDriver, urlPath: string): Promise<void> {
  await dropNextPostResponse(app.page, urlPath);
  await app.pressButton('Confirm member');
  await app.waitForOfflineError();
}

async function enrolWithLostResponse(app: ScenarioDriver, account: Account): Promise<void> {
  await openSignedInApp(app.page, account);
  await app.reviewEnrolment('valid_card');
  await confirmWithLostResponse(app, '/members');
}

/** Spends two verifications: the member's enrolment, and the renewal. */
async function renewWithLostResponse(app: ScenarioDriver, account: Account): Promise<void> {
  const { id } = await account.enrolSpecimen('expired_passport', {
    taxCode: PASSPORT_HOLDER_TAX_CODE,
  });
  await openSignedInApp(app.page, account);
  await app.reviewRenewal('Ferrari', 'renewed_passport');
  await confirmWithLostResponse(app, `/members/${id}/renew`);
}

test.describe('the retry of an enrolment whose response was lost', () => {
  test('gives one member and one verification', async ({ account, app }) => {
    await enrolWithLostResponse(app, account);

    await app.confirmMember();

    await expect(app.getText('9 verifications, 30 days left')).toBeVisible();
    expect(await listMemberRows(account)).toMatchObject([{ surname: 'Rossi' }]);
    expect(await listVerificationRows(account)).toMatchObject([{ kind: 'enrol' }]);
  });

  test('stores a correction made between the attempts', async ({ account, app }) => {
    await enrolWithLostResponse(app, account);

    await app.getField('Place of birth').fill('Portici (NA)');
    await app.getField('Document number').fill('CA48273KE');
    await app.toggleCheckbox('I have reviewed the flags');
    await app.confirmMember();

    expect(await listMemberRows(account)).toMatchObject([{ birth_place: 'Portici (NA)' }]);
    expect(await listDocumentRows(account)).toMatchObject([{ number: 'CA48273KE' }]);
    expect(await listVerificationRows(account)).toHaveLength(1);
  });

  test('succeeds when the first attempt spent the tenth verification', async ({ account, app }) => {
    await account.enrolMembers(9);
    await enrolWithLostResponse(app, account);

    await app.confirmMember();

    await expect(app.getRow('Free verifications used up')).toBeVisible();
    expect(await listMemberRows(account)).toHaveLength(10);
    expect(await listVerificationRows(account)).toHaveLength(10);
  });

  test('is not reported as a duplicate after a restart', async ({ account, app }) => {
    await enrolWithLostResponse(app, account);
    await app.restartApp();
    await expect(app.getRow('Rossi Chiara')).toBeVisible();

    await app.pressButton('Enrol');
    await app.pressButton('Resume');
    await app.confirmMember();

    expect(await listVerificationRows(account)).toHaveLength(1);
  });
});

test.describe('the retry of a renewal whose response was lost', () => {
  test('gives one new document and one verification', async ({ account, app }) => {
    await renewWithLostResponse(app, account);

    await app.confirmMember();

    expect(await listDocumentRows(account)).toMatchObject([
      { number: 'YA3492764', current: false },
      { number: 'YC7263948', current: true },
    ]);
    expect(await listVerificationRows(account)).toMatchObject([
      { kind: 'enrol' },
      { kind: 'renew' },
    ]);
  });

  test('stores a correction made between the attempts', async ({ account, app }) => {
    await renewWithLostResponse(app, account);

    await app.getField('Expiry date').fill('22/11/2036');
    await app.toggleCheckbox('I have reviewed the flags');
    await app.confirmMember();

    const documents = await listDocumentRows(account);
    expect(documents.map(document => document.expiry_date)).toEqual(['2024-03-11', '2036-11-22']);
    expect(await listVerificationRows(account)).toHaveLength(2);
  });

  test('succeeds when the first attempt spent the tenth verification', async ({ account, app }) => {
    await account.enrolMembers(8);
    await renewWithLostResponse(app, account);

    await app.confirmMember();

    await expect(app.getRow('YC7263948')).toContainText('Current');
    expect(await listVerificationRows(account)).toHaveLength(10);
  });
});
