import type { Page } from '@playwright/test';
import type { Credentials } from '../../src/services/api/credential-store';
import type { Account } from './account';

/** Quits the app and keeps the device's storage. `page.goto('/')` is then a cold start. */
export async function closeApp(page: Page): Promise<void> {
  await page.route('/closed', route => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/closed');
}

/** Quits the app and replaces a slice. redux-persist serializes each property separately. */
export async function writeStoredSlice(page: Page, name: string, state: object): Promise<void> {
  const properties = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  const entry = [`state:persist:${name}`, JSON.stringify(Object.fromEntries(properties))] as const;
  await closeApp(page);
  await page.evaluate(([key, json]) => localStorage.setItem(key, json), entry);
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
  const storageEntries = Object.entries({
    'device-id': deviceId,
    'secret:credentials': JSON.stringify(credentials),
  });
  await writeStoredSlice(page, 'session', {
    isSignedIn: true,
    isSignInCodeSaved: true,
    endReason: null,
  });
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
