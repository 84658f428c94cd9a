import moment from 'moment';
import type { IsoDate } from '../../src/domain/dates';
import { buildMrzRows } from '../../test/support/documents/mrz-rows';
import type { SpecimenFields } from './specimens';
import { drawField, drawMrz, drawPage, drawPortrait, drawText } from './svg';

const ASPECT_RATIO = 1.42;
const ITALIAN_MONTHS = 'GEN FEB MAR APR MAG GIU LUG AGO SET OTT NOV DIC'.split(' ');

function formatDate(isoDate: IsoDate): string {
  const date = moment.utc(isoDate);
  return date.format(`DD [${ITALIAN_MONTHS[date.month()]}]/MMM YYYY`);
}

export function drawPassportPage(fields: SpecimenFields): string {
  const birthDate = formatDate(fields.birthDate);
  const issueDate = formatDate(fields.issueDate);
  const expiryDate = formatDate(fields.expiryDate);
  return drawPage(
    ASPECT_RATIO,
    ['#e4eee4', '#f3efd6'],
    [
      drawText(120, 92, 'subtitle', 'PASSAPORTO'),
      drawText(176, 140, 'label', 'PASSPORT'),
      drawText(168, 176, 'label', 'PASSEPORT'),
      drawText(520, 88, 'title', 'REPUBBLICA ITALIANA'),
      drawField(520, 140, ['Tipo. Type.'], 'P'),
      drawField(740, 140, ['Codice Paese. Code.'], fields.issuingCountry),
      drawField(1120, 140, ['Passaporto N. Passport No.'], fields.documentNumber),
      drawPortrait(60, 250, fields.sex),
      drawField(520, 240, ['Cognome. Surname. Nom. (1)'], fields.surname),
      drawField(520, 338, ['Nome. Given Names. Prénoms. (2)'], fields.givenNames),
      drawField(520, 436, ['Cittadinanza. Nationality. Nationalité. (3)'], 'Italiana'),
      drawField(520, 534, ['Data di nascita. Date of birth. Date de naissance. (4)'], birthDate),
      drawField(520, 632, ['Sesso. Sex. Sexe. (5)'], fields.sex),
      drawField(920, 632, ['Luogo di nascita. Place of birth. (6)'], fields.birthPlace),
      drawField(520, 730, ['Data di rilascio. Date of issue. Date de délivrance. (7)'], issueDate),
      drawField(520, 828, ["Data di scadenza. Date of expiry. Date d'expiration. (8)"], expiryDate),
      '<rect y="908" width="100%" height="100%" fill="#f8f7ea"/>',
      drawMrz(990, 44, buildMrzRows('TD3', fields)),
    ],
  );
}
