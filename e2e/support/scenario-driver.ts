import { expect, type Locator } from '@playwright/test';
import type { SpecimenId } from '../../dev/specimens/specimens';
import { AppDriver } from './app-driver';
import { closeApp } from './device';
import { drawSignature } from './preview';

/** The steps that several tests share, by their English labels. */
export class ScenarioDriver extends AppDriver {
  getRow(text: string): Locator {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  /** A check's label is its result, its title and its explanation. */
  getCheck(label: string | RegExp): Locator {
    return this.page.getByLabel(label);
  }

  async restartApp(): Promise<void> {
    await closeApp(this.page);
    await this.page.goto('/');
  }

  /** Goes from Register to the Document type step. */
  async startSignedEnrolment(): Promise<void> {
    await this.pressButton('Enrol');
    await this.toggleCheckbox('I acknowledge');
    await drawSignature(this.page);
    await this.pressButton('Continue');
  }

  /** Goes from Register to Review. */
  async reviewEnrolment(specimenId: SpecimenId): Promise<void> {
    await this.startEnrolment();
    await this.scanSpecimen(specimenId);
  }

  /** Goes from Register, through Member detail, to Review. */
  async reviewRenewal(surname: string, specimenId: SpecimenId): Promise<void> {
    await this.pressRow(surname);
    await this.pressButton('Renew document');
    await this.scanSpecimen(specimenId);
  }

  /** Resolves when Review has closed, which follows the server's acceptance. */
  async confirmMember(): Promise<void> {
    await this.pressButton('Confirm member');
    await expect(this.page.getByText('Review', { exact: true })).toHaveCount(0);
  }

  /** Starts on Member detail. */
  async requestMemberDeletion(): Promise<void> {
    await this.pressRow('Delete member');
    await this.pressSheetButton('Delete member');
  }

  async pressSheetButton(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Returns the code in the open sheet, as it is displayed. */
  readSignInCode(): Promise<string> {
    return this.page
      .getByRole('dialog')
      .getByText(/^\w{4}(\s\w{4}){5}$/)
      .innerText();
  }

  /** Starts in the sheet that asks for the code. */
  async submitSignInCode(signInCode: string): Promise<void> {
    await this.getField('Sign-in code').clear();
    await this.getField('Sign-in code').pressSequentially(signInCode.replace('\n', ' '));
    await this.pressButton('Open my register');
  }

  /** Starts on Register, and returns the new code. */
  async replaceSignInCode(): Promise<string> {
    await this.pressButton('Settings');
    await this.pressRow('Sign-in code');
    await this.pressSheetButton('Replace the code');
    await this.waitForText('Replace the sign-in code?');
    await this.pressSheetButton('Replace the code');
    return this.readSignInCode();
  }

  async waitForOfflineError(): Promise<void> {
    await this.waitForText("You're offline — try again when connected");
  }
}
