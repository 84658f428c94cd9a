import type { Page } from '@playwright/test';
import {
  parsePreviewState,
  PREVIEW_STATE_KEY,
  type PreviewControls,
  type PreviewState,
} from '../../dev/preview/preview-state';
import { closeApp } from './device';

async function writePreviewState(page: Page, changes: Partial<PreviewState>): Promise<void> {
  await page.evaluate(
    ([key, newValues]) => {
      const oldValues = JSON.parse(sessionStorage.getItem(key) ?? '{}');
      sessionStorage.setItem(key, JSON.stringify({ ...oldValues, ...newValues }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [PREVIEW_STATE_KEY, changes] as const,
  );
}

/** Works before and after the app opens. The values survive a reload. */
export async function setControls(page: Page, controls: Partial<PreviewControls>): Promise<void> {
  if (page.url() === 'about:blank') {
    // sessionStorage is accessible only from a document of the preview's origin.
    await closeApp(page);
  }
  await writePreviewState(page, controls);
}

/** Returns the controls, the scheduled notifications and the last shared text. */
export async function readPreviewState(page: Page): Promise<PreviewState> {
  return parsePreviewState(
    await page.evaluate(key => sessionStorage.getItem(key), PREVIEW_STATE_KEY),
  );
}

/** After `closeApp`, the press is reported at the next start. */
export async function pressNotification(page: Page): Promise<void> {
  await writePreviewState(page, { hasPendingNotificationPress: true });
}

export async function drawSignature(page: Page): Promise<void> {
  const canvas = page.getByTestId('signature-canvas');
  await canvas.hover({ position: { x: 40, y: 70 } });
  const { x, y } = (await canvas.boundingBox())!;
  await page.mouse.down();
  for (let angle = 0; angle < 24; angle += 0.6) {
    const amplitude = 36 - angle;
    await page.mouse.move(
      x + 28 + angle * 8 + 12 * Math.cos(angle),
      y + 70 - amplitude * Math.sin(angle),
    );
  }
  await page.mouse.up();
}
