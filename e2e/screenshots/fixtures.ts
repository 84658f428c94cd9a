import path from 'node:path';
import { test as baseTest, type Route } from '@playwright/test';
import type { Language } from '../../src/domain/languages';
import { AppDriver } from '../support/app-driver';
import { closeApp, writeStoredSlice } from '../support/device';
import { API_URL, REPOSITORY_ROOT } from '../support/environment';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/screenshots');
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ANIMATION_DELAY_MS = 300;
const RENDER_DELAY_MS = 100;

class ScreenshotDriver extends AppDriver {
  /** Waits for `visibleText`, then saves the screen in both themes at both sizes. */
  async saveScreenshots(name: string, visibleText?: string | RegExp): Promise<void> {
    if (visibleText) {
      await this.waitForText(visibleText);
    }
    for (const viewport of VIEWPORTS) {
      await this.page.setViewportSize(viewport);
      await this.page.waitForTimeout(ANIMATION_DELAY_MS);
      for (const colorScheme of ['light', 'dark'] as const) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.waitForTimeout(RENDER_DELAY_MS);
        const variant = `${baseTest.info().project.name}-${colorScheme}-${viewport.width}`;
        await this.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
      }
    }
  }

  async scrollToEnd(): Promise<void> {
    await this.page.setViewportSize(VIEWPORTS[0]);
    await this.page.mouse.move(8, 300);
    await this.page.mouse.wheel(0, 50_000);
  }

  /** Keeps the requests to `urlPath` pending. The result fails them, and all later ones. */
  async holdRequests(urlPath: string): Promise<() => void> {
    let failRequests = (): void => {};
    const failure = new Promise<void>(resolve => {
      failRequests = resolve;
    });
    await this.page.route(`${API_URL}${urlPath}`, (route: Route) =>
      failure.then(() => route.abort()),
    );
    return failRequests;
  }

  async waitForToastToHide(): Promise<void> {
    await this.page.getByRole('alert').waitFor({ state: 'hidden' });
  }
}

export const test = baseTest.extend<{ app: ScreenshotDriver }>({
  app: async ({ page }, provide, { project }) => {
    await closeApp(page);
    const preferences = { language: 'system', appearance: 'system', notificationOffer: 'not_due' };
    await writeStoredSlice(page, 'preferences', preferences);
    await provide(new ScreenshotDriver(page, project.name as Language));
  },
});
