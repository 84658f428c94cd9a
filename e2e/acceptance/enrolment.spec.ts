import { expect } from '@playwright/test';
import { PASSPORT_HOLDER_TAX_CODE } from '../../dev/specimens/specimens';
import { openSignedInApp } from '../support/device';
import { test } from '../support/fixtures';

test('check 1, trial start: setup opens an empty Register with the whole trial', async ({
  app,
  page,
}) => {
  await page.goto('/');

  await app.pressButton('Sign in');
  await app.getField('Business name').fill('Studio Danza Aurora');
  await page.getByRole('radio', { name: 'Dance school' }).click();
  await app
    .getField('Privacy notice')
    .fill('We keep the details of your identity document only to manage your membership.');
  await app.pressButton('Save and start');

  await expect(app.getText('No members yet, enrol the first one')).toBeVisible();
  await expect(app.getText('10 verifications, 30 days left')).toBeVisible();
});

test('check 2, valid ID card: all checks pass and Confirm spends one verification', async ({
  account,
  app,
  page,
}) => {
  await openSignedInApp(page, account);

  await app.reviewEnrolment('valid_card');

  await expect(app.getText('All checks passed')).toBeVisible();
  await expect(app.getCheck('Passed: Tax code matches the person')).toBeVisible();
  await expect(app.getCheck(/^(Warning|Failed):/)).toHaveCount(0);

  await app.confirmMember();

  await expect(app.getRow('Rossi Chiara')).toBeVisible();
  await expect(app.getText('9 verifications, 30 days left')).toBeVisible();
});

test('check 3, expired passport: Confirm is disabled until the flags are reviewed', async ({
  account,
  app,
  page,
}) => {
  await openSignedInApp(page, account);

  await app.reviewEnrolment('expired_passport');
  // With the tax code, the expiry is the only flag.
  await app.getField('Tax code').fill(PASSPORT_HOLDER_TAX_CODE);

  await expect(app.getText('1 flag to review')).toBeVisible();
  await expect(app.getCheck('Failed: Document expired')).toBeVisible();
  await expect(app.getButton('Confirm member')).toBeDisabled();

  await app.toggleCheckbox('I have reviewed the flags');

  await expect(app.getButton('Confirm member')).toBeEnabled();
});

test('check 4, tax code mismatch: Review warns that it encodes another birth date', async ({
  account,
  app,
  page,
}) => {
  await openSignedInApp(page, account);

  await app.reviewEnrolment('tax_code_mismatch_card');

  await expect(app.getField('Date of birth')).toHaveValue('23/11/1978');
  await expect(app.getCheck('Warning: Tax code does not match')).toContainText(
    'It encodes 26/09/1978 as the date of birth.',
  );
});
