import { expect } from '@playwright/test';
import { findBinaryData, joinBase64Lines } from '../support/binary-data';
import {
  dumpTextStorage,
  listBinaryStores,
  waitForPersistedText,
} from '../support/browser-storage';
import { dumpDatabase, queryDatabase } from '../support/database';
import { openSignedInApp } from '../support/device';
import { test } from '../support/fixtures';
import { recordOutgoingMessages } from '../support/network';

const PNG_BASE64_PREFIX = 'iVBORw0KGgo';
const SIGNATURE_COLUMN_PATTERN = /<signature_png>[^<]*<\/signature_png>/g;

test('check 12, no photos kept: the signature is the only image stored or sent', async ({
  account,
  app,
  page,
}) => {
  const outgoingMessages = recordOutgoingMessages(page);
  await openSignedInApp(page, account);
  await app.startSignedEnrolment();
  // No photo exists yet, so the image in the persisted draft is the signature.
  await waitForPersistedText(page, PNG_BASE64_PREFIX);
  const [signaturePng] = findBinaryData(await dumpTextStorage(page));

  await app.scanSpecimen('valid_card');
  await app.confirmMember();
  await app.pressRow('Rossi');
  await expect(page.getByLabel('Signature', { exact: true })).toBeVisible();

  await test.step('device storage', async () => {
    await waitForPersistedText(page, signaturePng);
    expect(findBinaryData(await dumpTextStorage(page))).toEqual([signaturePng]);
    expect(await listBinaryStores(page)).toEqual([]);
  });

  await test.step('requests', () => {
    expect(findBinaryData(outgoingMessages.join('\n'))).toEqual([signaturePng]);
  });

  await test.step('database', async () => {
    const [member] = await account.listMembers();
    const consentRows = await queryDatabase(
      'SELECT signature_png FROM members_consent WHERE member_id = $1',
      [member.id],
    );
    const otherColumns = (await dumpDatabase()).replace(SIGNATURE_COLUMN_PATTERN, '');
    expect(consentRows).toEqual([{ signature_png: Buffer.from(signaturePng, 'base64') }]);
    expect(findBinaryData(joinBase64Lines(otherColumns))).toEqual([]);
  });
});
