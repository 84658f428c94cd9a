import { test as baseTest, type Page } from '@playwright/test';
import { type Account, createAccount } from './account';
import { setControls } from './preview';
import { ScenarioDriver } from './scenario-driver';

interface Fixtures {
  /** A new business whose trial starts now. */
  account: Account;
  app: ScenarioDriver;
  /** Another device: a browser context with its own storage and device id. */
  secondApp: ScenarioDriver;
}

async function createDriver(page: Page): Promise<ScenarioDriver> {
  // Without the permission, a prompt covers Register after the first enrolment.
  await setControls(page, { notificationPermission: 'granted' });
  return new ScenarioDriver(page);
}

export const test = baseTest.extend<Fixtures>({
  account: async ({}, provide) => provide(await createAccount()),
  app: async ({ page }, provide) => provide(await createDriver(page)),
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await createDriver(await context.newPage()));
    await context.close();
  },
});
