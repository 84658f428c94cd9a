import { expect, type Page } from '@playwright/test';
import type { Account } from './support/account';
import { findBinaryData } from './support/binary-data';
import { dumpTextStorage } from './support/browser-storage';
import { openSignedInApp } from './support/device';
import { test as baseTest } from './support/fixtures';
import { enrolUniqueMember, findInDatabase, findOnDevice } from './support/personal-data';
import { readPreviewState } from './support/preview';
import type { ScenarioDriver } from './support/scenario-driver';

const test = baseTest.extend<{ personalValues: string[] }>({
  /** A member's values, all in the database and on the device. The app is on Member detail. */
  personalValues: async ({ account, app, page }, provide) => {
    const { surname, personalValues } = await enrolUniqueMember(page, account);
    await openSignedInApp(page, account);
    // Member detail fetches and caches the signature.
    await app.pressRow(surname);
    await expect.poll(() => findOnDevice(page, personalValues)).toEqual(personalValues);
    expect(await findInDatabase(personalValues)).toEqual(personalValues);
    await provide(personalValues);
  },
});

function listAccountValues({ business, session }: Account): string[] {
  return [business.id, business.name, ...Object.values(session)];
}

async function countNotifications(page: Page): Promise<number> {
  return (await readPreviewState(page)).notifications.length;
}

/** Goes from Member detail to Settings, and leaves a signed draft and scheduled notifications. */
async function openSettingsWithDraft(app: ScenarioDriver): Promise<void> {
  await app.pressButton('Back');
  await app.startSignedEnrolment();
  await app.waitForText('Which document?');
  await app.pressButton('Close');
  await app.pressButton('Finish later');
  await app.pressButton('Settings');
  await expect.poll(() => countNotifications(app.page)).toBeGreaterThan(0);
}

async function expectClearedDevice(page: Page, values: string[]): Promise<void> {
  await expect.poll(() => findOnDevice(page, values)).toEqual([]);
  await expect.poll(async () => findBinaryData(await dumpTextStorage(page))).toEqual([]);
  await expect.poll(() => countNotifications(page)).toBe(0);
}

/** Starts on Settings. */
async function deleteBusiness(app: ScenarioDriver): Promise<void> {
  await app.pressRow('Delete business');
  await app.getField('Type “Palestra Aurora” to confirm').fill('Palestra Aurora');
  await app.pressButton('Delete everything');
  await expect(app.getButton('Sign in')).toBeVisible();
}

test('deleting a member leaves none of their data in any table', async ({
  app,
  personalValues,
}) => {
  await app.requestMemberDeletion();
  await app.waitForText('No members yet, enrol the first one');

  expect(await findInDatabase(personalValues)).toEqual([]);
});

test('deleting a member leaves none of their data on the device', async ({
  app,
  page,
  personalValues,
}) => {
  await app.requestMemberDeletion();

  await expect.poll(() => findOnDevice(page, personalValues)).toEqual([]);
});

test('a member deleted elsewhere leaves the device at its next launch', async ({
  account,
  app,
  page,
  personalValues,
}) => {
  const [member] = await account.listMembers();
  await account.httpClient.delete(`/members/${member.id}`);

  await app.restartApp();

  await expect.poll(() => findOnDevice(page, personalValues)).toEqual([]);
});

test('deleting the business leaves none of its data in any table', async ({
  account,
  app,
  personalValues,
}) => {
  await app.pressButton('Back');
  await app.pressButton('Settings');

  await deleteBusiness(app);

  expect(await findInDatabase([...personalValues, account.business.id, account.deviceId])).toEqual(
    [],
  );
});

test('deleting the business clears the device', async ({ account, app, page, personalValues }) => {
  await openSettingsWithDraft(app);

  await deleteBusiness(app);

  await expectClearedDevice(page, [...personalValues, ...listAccountValues(account)]);
});

test('signing out clears the device', async ({ account, app, page, personalValues }) => {
  await openSettingsWithDraft(app);

  await app.pressRow('Sign out');
  await app.pressSheetButton('Sign out');

  await expectClearedDevice(page, [...personalValues, ...listAccountValues(account)]);
});
