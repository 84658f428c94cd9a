import moment from 'moment';
import type { IsoDate } from '../../src/domain/dates';
import { buildMrzRows } from '../../test/support/documents/mrz-rows';
import type { SpecimenFields } from './specimens';
import { drawField, drawMrz, drawPage, drawPortrait, drawText } from './svg';

const ASPECT_RATIO = 1.586;

function formatDate(date: IsoDate): string {
  return moment.utc(date).format('DD.MM.YYYY');
}

function drawBarcode(): string {
  return '<path d="M70 580h1000" stroke="#9aa5a8" stroke-width="150" stroke-dasharray="6 8 16 6 6 14 12 6 20"/>';
}

export function drawCardFront(fields: SpecimenFields): string {
  const birth = `${fields.birthPlace} ${formatDate(fields.birthDate)}`;
  return drawPage(
    ASPECT_RATIO,
    ['#dbe9f4', '#e6f0e2'],
    [
      '<rect x="60" y="56" width="150" height="104" rx="6" fill="#23449b"/>',
      '<circle cx="135" cy="108" r="34" pathLength="12" fill="none" stroke="#fc3" stroke-width="9" stroke-dasharray="0 1" stroke-linecap="round"/>',
      drawText(250, 92, 'title', 'REPUBBLICA ITALIANA'),
      drawText(250, 144, 'subtitle', "MINISTERO DELL'INTERNO"),
      drawText(250, 198, 'subtitle', 'CARTA DI IDENTITÀ / IDENTITY CARD'),
      drawText(1200, 96, 'number', fields.documentNumber),
      drawField(250, 242, ['COMUNE DI / MUNICIPALITY'], 'Borgo Esempio'),
      drawPortrait(60, 380, fields.sex),
      drawField(520, 350, ['COGNOME / SURNAME'], fields.surname),
      drawField(520, 446, ['NOME / NAME'], fields.givenNames),
      drawField(520, 542, ['LUOGO E DATA DI NASCITA', 'PLACE AND DATE OF BIRTH'], birth),
      drawField(520, 672, ['SESSO', 'SEX'], fields.sex),
      drawField(780, 672, ['STATURA', 'HEIGHT'], '---'),
      drawField(1060, 672, ['CITTADINANZA', 'NATIONALITY'], fields.nationality),
      drawField(520, 800, ['EMISSIONE / ISSUING'], formatDate(fields.issueDate)),
      drawField(1060, 800, ['SCADENZA / EXPIRY'], formatDate(fields.expiryDate)),
      drawText(520, 900, 'label', 'FIRMA DEL TITOLARE'),
      drawText(520, 932, 'label', "HOLDER'S SIGNATURE"),
      drawText(1320, 936, 'number', '472938'),
      '<path d="M0 972h533" stroke="#8fd0a4" stroke-width="16"/>',
      '<path d="M533 972h534" stroke="#fff" stroke-width="16"/>',
      '<path d="M1067 972h533" stroke="#f0a0a4" stroke-width="16"/>',
    ],
  );
}

export function drawCardBack(fields: SpecimenFields): string {
  const parentsLabel = [
    'COGNOME E NOME DEL PADRE E DELLA MADRE O DI CHI NE FA LE VECI /',
    "FATHER AND MOTHER'S - TUTOR'S NAME",
  ];
  return drawPage(
    ASPECT_RATIO,
    ['#d5ebee', '#ebe4ee'],
    [
      drawField(70, 84, parentsLabel, ''),
      drawField(70, 220, ['CODICE FISCALE', 'FISCAL CODE'], fields.taxCode ?? ''),
      drawField(780, 220, ['ESTREMI ATTO DI NASCITA'], '2473 P1 SA'),
      drawField(70, 364, ['INDIRIZZO DI RESIDENZA / RESIDENCE'], 'Via dei Tigli, 27 Borgo Esempio'),
      drawBarcode(),
      drawText(1200, 602, 'stamp', 'SPECIMEN'),
      '<rect y="700" width="100%" height="100%" fill="#f7faf9"/>',
      drawMrz(796, 62, buildMrzRows('TD1', fields)),
    ],
  );
}
