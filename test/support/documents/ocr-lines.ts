import { NO_EXPIRY_DATE } from '../../../src/domain/dates';
import type { DocumentFields } from '../../../src/domain/document';
import type { OcrLine } from '../../../src/domain/document-parser/ocr-line';
import { DEFAULT_FIELDS, DEFAULT_PASSPORT_FIELDS } from './fields';
import { buildMrzRows } from './mrz-rows';

type Overrides = Partial<DocumentFields>;

const PASSPORT_MONTHS =
  'GEN/JAN FEB/FEB MAR/MAR APR/APR MAG/MAY GIU/JUN LUG/JUL AGO/AUG SET/SEP OTT/OCT NOV/NOV DIC/DEC';

/** Sets `texts` one below the other. A null text leaves its line empty. */
export function buildColumn(
  texts: (string | null)[],
  { x = 0, y = 0, height = 20 } = {},
): OcrLine[] {
  return texts.flatMap((text, index) =>
    text
      ? [
          {
            text,
            box: { x, y: y + index * 1.4 * height, width: text.length * 0.6 * height, height },
          },
        ]
      : [],
  );
}

export function buildMrzLines(rows: string[]): OcrLine[] {
  return buildColumn(rows, { x: 40, y: 520, height: 44 });
}

function formatCardDate(date: string | null) {
  return date === NO_EXPIRY_DATE ? 'ILLIMITATA' : date && date.split('-').reverse().join('.');
}

function formatPassportDate(date: string | null) {
  const [year, month, day] = (date ?? '').split('-');
  return date && `${day} ${PASSPORT_MONTHS.split(' ')[Number(month) - 1]} ${year}`;
}

function formatText(text: string | null) {
  return text && text.toUpperCase();
}

function buildHeader(title: string, { issuingCountry, documentNumber }: DocumentFields) {
  return [
    ...buildColumn([issuingCountry === 'ITA' ? 'REPUBBLICA ITALIANA' : null, title], {
      x: 150,
      y: 20,
    }),
    ...buildColumn([documentNumber], { x: 780, y: 30, height: 34 }),
  ];
}

/** The front of a card with the layout of the Italian electronic ID card. */
export function buildCardFrontLines(overrides: Overrides = {}): OcrLine[] {
  const fields = { ...DEFAULT_FIELDS, ...overrides };
  const birth = [formatText(fields.birthPlace), formatCardDate(fields.birthDate)];
  return [
    ...buildHeader('CARTA DI IDENTITÀ / IDENTITY CARD', fields),
    ...buildColumn(['COMUNE DI / MUNICIPALITY', 'MONZA'], { x: 150, y: 90 }),
    ...buildColumn(
      [
        'COGNOME / SURNAME',
        formatText(fields.surname),
        'NOME / NAME',
        formatText(fields.givenNames),
        'LUOGO E DATA DI NASCITA',
        'PLACE AND DATE OF BIRTH',
        birth.filter(Boolean).join(' '),
        'SESSO',
        'SEX',
        fields.sex,
        'EMISSIONE / ISSUING',
        formatCardDate(fields.issueDate),
        'FIRMA DEL TITOLARE',
        "HOLDER'S SIGNATURE",
      ],
      { x: 330, y: 170 },
    ),
    ...buildColumn(['STATURA', 'HEIGHT', '168'], { x: 490, y: 366 }),
    ...buildColumn(
      [
        'CITTADINANZA',
        'NATIONALITY',
        fields.nationality,
        'SCADENZA / EXPIRY',
        formatCardDate(fields.expiryDate),
      ],
      { x: 670, y: 366 },
    ),
    ...buildColumn(['407215'], { x: 810, y: 540, height: 34 }),
  ];
}

export function buildCardBackLines(overrides: Overrides = {}): OcrLine[] {
  const fields = { ...DEFAULT_FIELDS, ...overrides };
  return [
    ...buildColumn(
      [
        'COGNOME E NOME DEL PADRE E DELLA MADRE O DI CHI NE FA LE VECI/',
        "FATHER AND MOTHER'S-TUTOR'S NAME",
        'PARISI OTTAVIO - GALLI NORMA',
        'CODICE FISCALE',
        'FISCAL CODE',
        fields.taxCode,
        'INDIRIZZO DI RESIDENZA / RESIDENCE',
        'CORSO DEI TIGLI, 27 MONZA (MB)',
      ],
      { x: 40, y: 40 },
    ),
    ...buildColumn(['ESTREMI ATTO DI NASCITA', '00412.1.A00'], { x: 480, y: 124 }),
    ...buildMrzLines(buildMrzRows('TD1', fields)),
  ];
}

/** A data page with the layout of the Italian passport. */
export function buildPassportLines(overrides: Overrides = {}): OcrLine[] {
  const fields = { ...DEFAULT_PASSPORT_FIELDS, ...overrides };
  return [
    ...buildHeader('PASSAPORTO PASSPORT', fields),
    ...buildColumn(
      [
        'Cognome. Surname. Nom. (1)',
        formatText(fields.surname),
        'Nome. Given Names. Prénoms. (2)',
        formatText(fields.givenNames),
        'Cittadinanza. Nationality. Nationalité. (3)',
        fields.nationality === 'ITA' ? 'ITALIANA' : fields.nationality,
        'Data di nascita. Date of birth. Date de naissance. (4)',
        formatPassportDate(fields.birthDate),
        'Sesso. Sex. Sexe. (5)',
        fields.sex,
        'Data di rilascio. Date of issue. Date de délivrance. (7)',
        formatPassportDate(fields.issueDate),
        "Data di scadenza. Date of expiry. Date d'expiration. (8)",
        formatPassportDate(fields.expiryDate),
      ],
      { x: 330, y: 100 },
    ),
    ...buildColumn(
      ['Luogo di nascita. Place of birth. Lieu de naissance. (6)', formatText(fields.birthPlace)],
      { x: 620, y: 324 },
    ),
    ...buildMrzLines(buildMrzRows('TD3', fields)),
  ];
}
