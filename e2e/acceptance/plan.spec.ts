import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { closeApp, openSignedInApp } from '../support/device';
import { test } from '../support/fixtures';

test('check 8, trial used up: Enrol opens Plan, and the search still works', async ({
  account,
  app,
  page,
}) => {
  await account.enrolMember({ surname: 'Rossi' });
  const [otherMember] = await account.enrolMembers(9);
  await openSignedInApp(page, account);
  await app.waitForText('Free verifications used up');

  await app.pressButton('Enrol');

  await expect(page.getByRole('heading', { name: 'Plan', exact: true })).toBeVisible();

  await app.pressButton('Back');
  await page.getByRole('searchbox').fill('ros');

  await expect(app.getRow('Rossi')).toBeVisible();
  await expect(app.getRow(otherMember.surname)).toBeHidden();
});

test('check 9, export: disabled without a plan, and a header and 3 rows with one', async ({
  account,
  app,
  page,
}) => {
  await account.enrolSpecimen('valid_card');
  await account.enrolSpecimen('expired_passport');
  await account.enrolMember({ surname: "D'Angelo", givenNames: 'Niccolò' });
  await openSignedInApp(page, account);
  await app.waitForText('7 verifications, 30 days left');
  await app.pressButton('Settings');

  await expect(app.getRow('Export CSV')).toBeDisabled();

  await app.pressRow('Plan');
  await app.pressButton('Subscribe');
  await app.waitForText('3/150');
  await app.pressButton('Back');
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressRow('Export CSV')]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(csv.split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFSurname;Given names;Date of birth;.*;Document number;/),
    expect.stringMatching(/^D'Angelo;Niccolò;/),
    expect.stringMatching(/^Ferrari;Marco;23\/04\/1985;.*;YA3492764;/),
    expect.stringMatching(/^Rossi;Chiara;14\/06\/1992;.*;CA48273KF;/),
  ]);
});

test('check 10, member cap: Enrol shows the cap message at 150 members', async ({
  account,
  app,
  page,
}) => {
  await account.buyPlan();
  await account.enrolMembers(150);
  await openSignedInApp(page, account);
  await app.waitForText('150/150');

  await app.pressButton('Enrol');

  await expect(page.getByRole('dialog')).toContainText(
    'The plan allows up to 150 members. Delete old members to enrol new ones.',
  );

  await app.pressButton('Got it');

  await expect(app.getButton('Enrol')).toBeVisible();
  await expect(app.getText('I acknowledge')).toBeHidden();
});

test('check 11, second device: after its claim, the first restarts with trial status', async ({
  account,
  app,
  page,
  secondApp,
}) => {
  await account.buyPlan();
  await openSignedInApp(page, account);
  await app.waitForText('0/150');
  await app.pressButton('Settings');
  await app.pressRow('Sign-in code');
  const signInCode = await app.readSignInCode();
  // A closed app receives no live event, so only the restart can report the claim.
  await closeApp(page);

  await secondApp.page.goto('/');
  await secondApp.pressButton('I already have a sign-in code');
  await secondApp.submitSignInCode(signInCode);
  await secondApp.waitForText('Use the plan on this device?');
  await secondApp.waitForText('The other device will be signed out of the plan.');
  await secondApp.pressButton('Use on this device');
  await secondApp.waitForText('0/150');
  await page.goto('/');
  await app.pressButton('Not now');

  await expect(app.getRow('10 verifications, 30 days left')).toBeVisible();
  await expect(app.getText('0/150')).toBeHidden();
});
