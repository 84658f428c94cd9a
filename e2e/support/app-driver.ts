import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getCaptureTargets, type SpecimenId, SPECIMENS } from '../../dev/specimens/specimens';
import type { DocumentType } from '../../src/domain/document';
import type { Language } from '../../src/domain/languages';
import { createI18n } from '../../src/i18n/create-i18n';
import { setControls } from './preview';

/** Operates the app as the operator does, by the labels of its controls. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
  }

  /** A string must equal the whole label. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens lower in the stack. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  /** Presses the row or card whose label contains `text`. */
  async pressRow(text: string): Promise<void> {
    const label = this.page.getByText(text, { exact: true });
    await this.page.getByRole('button').filter({ has: label }).first().click();
  }

  async toggleCheckbox(name: string): Promise<void> {
    await this.page.getByRole('checkbox', { name }).click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  async dismissSheet(): Promise<void> {
    await this.getButton(this.t('common.close')).click({ position: { x: 10, y: 10 } });
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Goes from Register to the Document type step, without a signature. */
  async startEnrolment(): Promise<void> {
    await this.pressButton(this.t('register.enrol'));
    await this.toggleCheckbox(this.t('privacy.acknowledge'));
    await this.pressButton(this.t('common.continue'));
  }

  async chooseDocumentType(documentType: DocumentType): Promise<void> {
    await this.pressRow(this.t(`documentTypes.${documentType}`));
  }

  /** Goes from the Document type step to Review, through the real OCR engine. */
  async scanSpecimen(specimen: SpecimenId): Promise<void> {
    await setControls(this.page, { specimen });
    await this.chooseDocumentType(SPECIMENS[specimen].documentType);
    for (const target of getCaptureTargets(specimen)) {
      await this.pressButton(this.t('capture.shutter'));
      await this.waitForText(this.t(`capture.targets.${target}.read`));
      await this.pressButton(this.t('common.continue'));
    }
  }
}
