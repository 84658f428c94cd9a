import type { Page } from '@playwright/test';
import type { Credentials } from '../../src/services/api/credential-store';
import type { Account } from './account';

/** Quits the app and keeps the device's storage. `page.goto('/')` is then a cold start. */
export async function closeApp(page: Page): Promise<void> {
  await page.route('/closed', route => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/closed');
}

/**
 * Starts the app with a stored session and an empty cache. With the default `deviceId`, the page
 * is the device of `account`: it shares its session, and holds the plan after `buyPlan`.
 */
export async function openSignedInApp(
  page: Page,
  account: Account,
  deviceId: string = account.deviceId,
): Promise<void> {
  const { signInCode, ...tokens } = account.session;
  // Without tokens, the app starts a session of its own with the sign-in code.
  const credentials: Credentials = {
    signInCode,
    tokens: deviceId === account.deviceId ? tokens : null,
  };
  // redux-persist serializes each property of a slice separately.
  const session = { isSignedIn: 'true', isSignInCodeSaved: 'true' };
  const storageEntries = Object.entries({
    'device-id': deviceId,
    'secret:credentials': JSON.stringify(credentials),
    'state:persist:session': JSON.stringify(session),
  });
  await closeApp(page);
  await page.evaluate(
    entries => entries.forEach(entry => localStorage.setItem(...entry)),
    storageEntries,
  );
  await page.goto('/');
}

/** Returns everything that the app has persisted on the device, by key. */
export function readDeviceStorage(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}
