import { randomInt } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addDays } from '../../src/domain/dates';
import type { Account } from './account';
import { joinBase64Lines } from './binary-data';
import { dumpTextStorage } from './browser-storage';
import { dumpDatabase } from './database';

interface UniqueMember {
  surname: string;
  personalValues: string[];
}

function generateLetters(): string {
  return String.fromCharCode(...Array.from({ length: 12 }, () => randomInt(65, 91)));
}

function renderSignaturePng(page: Page, signatureText: string): Promise<string> {
  return page.evaluate(text => {
    const canvas = document.createElement('canvas');
    canvas.getContext('2d')!.fillText(text, 20, 75);
    return canvas.toDataURL('image/png').split(',')[1];
  }, signatureText);
}

/** Enrols a member with random values, which no other test writes to the shared database. */
export async function enrolUniqueMember(page: Page, account: Account): Promise<UniqueMember> {
  const surname = generateLetters();
  const options = {
    surname,
    givenNames: generateLetters(),
    birthDate: addDays('1901-01-01', randomInt(10_000)),
    birthPlace: generateLetters(),
    guardianName: generateLetters(),
    taxCode: generateLetters(),
    documentNumber: generateLetters(),
    signaturePng: await renderSignaturePng(page, surname),
  };
  await account.enrolMember(options);
  return { surname, personalValues: Object.values(options) };
}

// The comparison ignores case, because the server also stores a normalized surname.
function findValues(text: string, values: string[]): string[] {
  const lowerCaseText = text.toLowerCase();
  return values.filter(value => lowerCaseText.includes(value.toLowerCase()));
}

/** Returns those of `values` that occur in any column of any table. */
export async function findInDatabase(values: string[]): Promise<string[]> {
  return findValues(joinBase64Lines(await dumpDatabase()), values);
}

/** Returns those of `values` that occur in the device's storage. */
export async function findOnDevice(page: Page, values: string[]): Promise<string[]> {
  return findValues(await dumpTextStorage(page), values);
}
