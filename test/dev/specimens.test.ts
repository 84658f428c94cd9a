import { existsSync } from 'node:fs';
import {
  getCaptureTargets,
  getPhotoFileName,
  PASSPORT_HOLDER_TAX_CODE,
  SPECIMEN_IDS,
  SPECIMENS,
} from '../../dev/specimens/specimens';
import { runChecks } from '../../src/domain/checks';
import type { DocumentFields } from '../../src/domain/document';

function listFlagCodes(fields: DocumentFields, today: string) {
  return runChecks({ fields, guardianName: '', reading: null, today, warnDays: 90 })
    .filter(check => check.result !== 'pass')
    .map(check => check.code);
}

describe.each(['2027-01-01', '2036-01-01'])('specimens on %s', today => {
  it.each([
    ['valid_card', []],
    ['tax_code_mismatch_card', ['taxcode_mismatch']],
    ['minor_card', ['underage']],
    ['expired_passport', ['expired', 'taxcode_invalid']],
    ['renewed_passport', ['taxcode_invalid']],
  ] as const)('%s raises exactly %j', (specimenId, expectedCodes) => {
    expect(listFlagCodes(SPECIMENS[specimenId].fields, today)).toEqual(expectedCodes);
  });

  it("renewed_passport raises no flag with its holder's tax code", () => {
    const fields = { ...SPECIMENS.renewed_passport.fields, taxCode: PASSPORT_HOLDER_TAX_CODE };

    expect(listFlagCodes(fields, today)).toEqual([]);
  });
});

it.each(SPECIMEN_IDS)('%s has a photo of each side', specimenId => {
  const missingTargets = getCaptureTargets(specimenId).filter(
    target => !existsSync(`dev/specimens/photos/${getPhotoFileName(specimenId, target)}`),
  );

  expect(missingTargets).toEqual([]);
});
