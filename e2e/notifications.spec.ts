import { expect } from '@playwright/test';
import { waitForPersistedText } from './support/browser-storage';
import { closeApp, openSignedInApp } from './support/device';
import { test } from './support/fixtures';
import { pressNotification } from './support/preview';

test('a notification press opens Expiry from a cold start, above Register', async ({
  account,
  app,
  page,
}) => {
  await account.enrolSpecimen('expired_passport');
  await openSignedInApp(page, account);
  await waitForPersistedText(page, 'Ferrari');
  await closeApp(page);

  await pressNotification(page);
  await page.goto('/');

  await expect(app.getButton('Renew, Ferrari Marco')).toBeVisible();

  await app.pressButton('Back');

  await expect(app.getButton('Enrol')).toBeVisible();
});
