import type { CaptureTarget, DocumentFields, DocumentType } from '../../src/domain/document';

type RequiredFields = { [Name in keyof DocumentFields]: NonNullable<DocumentFields[Name]> };

/** What the document states, as the reader is expected to return it. */
export type SpecimenFields = Omit<RequiredFields, 'taxCode'> & Pick<DocumentFields, 'taxCode'>;

interface Specimen {
  documentType: DocumentType;
  fields: SpecimenFields;
}

const ITALIAN_FIELDS = { nationality: 'ITA', issuingCountry: 'ITA' };

const PASSPORT_HOLDER = {
  ...ITALIAN_FIELDS,
  surname: 'Ferrari',
  givenNames: 'Marco',
  birthDate: '1985-04-23',
  birthPlace: 'Bologna (BO)',
  sex: 'M',
  taxCode: null,
} as const;

/** Italian passports print no tax code, so the operator types this one. */
export const PASSPORT_HOLDER_TAX_CODE = 'FRRMRC85D23A944E';

/** Documents of fictitious people. After a change, run `npm run generate:specimens`. */
export const SPECIMENS = {
  valid_card: {
    documentType: 'id_card',
    fields: {
      ...ITALIAN_FIELDS,
      surname: 'Rossi',
      givenNames: 'Chiara',
      birthDate: '1992-06-14',
      birthPlace: 'Napoli (NA)',
      sex: 'F',
      taxCode: 'RSSCHR92H54F839U',
      documentNumber: 'CA48273KF',
      issueDate: '2026-09-18',
      expiryDate: '2036-06-14',
    },
  },
  tax_code_mismatch_card: {
    documentType: 'id_card',
    fields: {
      ...ITALIAN_FIELDS,
      surname: 'Marino',
      givenNames: 'Davide',
      birthDate: '1978-11-23',
      birthPlace: 'Venezia (VE)',
      sex: 'M',
      // Well-formed, but encodes the birth date 1978-09-26.
      taxCode: 'MRNDVD78P26L736G',
      documentNumber: 'CA73942HT',
      issueDate: '2026-12-04',
      expiryDate: '2036-11-23',
    },
  },
  minor_card: {
    documentType: 'id_card',
    fields: {
      ...ITALIAN_FIELDS,
      surname: 'Conti',
      givenNames: 'Martina',
      birthDate: '2024-05-17',
      birthPlace: 'Padova (PD)',
      sex: 'F',
      taxCode: 'CNTMTN24E57G224D',
      documentNumber: 'CA29634MR',
      issueDate: '2026-07-22',
      // A real card lasts three years at this age. This one lasts longer, so that tests stay valid.
      expiryDate: '2036-05-17',
    },
  },
  expired_passport: {
    documentType: 'passport',
    fields: {
      ...PASSPORT_HOLDER,
      documentNumber: 'YA3492764',
      issueDate: '2014-03-12',
      expiryDate: '2024-03-11',
    },
  },
  renewed_passport: {
    documentType: 'passport',
    fields: {
      ...PASSPORT_HOLDER,
      documentNumber: 'YC7263948',
      issueDate: '2026-11-24',
      expiryDate: '2036-11-23',
    },
  },
} satisfies Record<string, Specimen>;

export type SpecimenId = keyof typeof SPECIMENS;

export const SPECIMEN_IDS = Object.keys(SPECIMENS) as SpecimenId[];

/** Returns the sides that have a photo, in capture order. */
export function getCaptureTargets(specimenId: SpecimenId): CaptureTarget[] {
  return SPECIMENS[specimenId].documentType === 'id_card'
    ? ['card_front', 'card_back']
    : ['passport_page'];
}

/** Returns the name of a file in `dev/specimens/photos/`. */
export function getPhotoFileName(specimenId: SpecimenId, target: CaptureTarget): string {
  return `${specimenId}.${target}.webp`;
}
