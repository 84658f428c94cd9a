import { expect, type Page } from '@playwright/test';
import { readDeviceStorage } from './device';

/** Serializes localStorage, sessionStorage, the cookies and the navigation state. */
export async function dumpTextStorage(page: Page): Promise<string> {
  return JSON.stringify([
    await readDeviceStorage(page),
    await page.evaluate(() => [{ ...sessionStorage }, window.history.state]),
    await page.context().cookies(),
  ]);
}

/** Names the origin's IndexedDB databases, caches, service workers and private files. */
export function listBinaryStores(page: Page): Promise<unknown[]> {
  return page.evaluate(async () => [
    ...(await indexedDB.databases()).map(database => database.name),
    ...(await caches.keys()),
    ...(await navigator.serviceWorker.getRegistrations()).map(registration => registration.scope),
    ...(await Array.fromAsync((await navigator.storage.getDirectory()).keys())),
  ]);
}

/** The app persists its state asynchronously, so a restart must wait for the write. */
export async function waitForPersistedText(page: Page, text: string): Promise<void> {
  await expect.poll(() => dumpTextStorage(page)).toContain(text);
}
