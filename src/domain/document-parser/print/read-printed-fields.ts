import type { DocumentFields } from '../../document';
import { findDates } from './find-dates';
import { findTaxCode, parseLabelledTaxCode } from './find-tax-code';
import { findValue, hasLabel, type LabelledRow } from './find-values';
import {
  parseDate,
  parseDocumentNumber,
  parseExpiryDate,
  parseName,
  parseNationality,
  parsePlace,
  parseSex,
} from './parse-values';

type PrintedDates = Pick<DocumentFields, 'birthDate' | 'issueDate' | 'expiryDate'>;

/** In text heights, beyond the first and the last label. */
const DOCUMENT_MARGIN = 3;

/** Excludes the text above and below the document, for values that no label identifies. */
function listRowsAmongLabels(rows: LabelledRow[]): LabelledRow[] {
  const labelYs = rows.filter(row => row.labels.length > 0).map(row => row.centerY);
  const [top, bottom] = [Math.min(...labelYs), Math.max(...labelYs)];
  return rows.filter(
    ({ centerY, height }) =>
      centerY > top - DOCUMENT_MARGIN * height && centerY < bottom + DOCUMENT_MARGIN * height,
  );
}

/** When a side shows exactly three dates, their order identifies those whose label was not read. */
function readDates(rows: LabelledRow[]): PrintedDates {
  const labelledDates = [
    findValue(rows, 'birthPlaceAndDate', parseDate) ?? findValue(rows, 'birthDate', parseDate),
    findValue(rows, 'issueDate', parseDate),
    findValue(rows, 'expiryDate', parseExpiryDate),
  ];
  const allDates = listRowsAmongLabels(rows)
    .flatMap(row => findDates(row.text).map(match => match.date))
    .sort();
  const isOrderUsable =
    allDates.length === 3 &&
    labelledDates.every((date, index) => !date || date === allDates[index]);
  const [birthDate, issueDate, expiryDate] = isOrderUsable ? allDates : labelledDates;
  return { birthDate, issueDate, expiryDate };
}

/** The label of the parents' names contains the labels of the holder's. */
function readName(rows: LabelledRow[], kind: 'surname' | 'givenNames'): string | null {
  const parentsRows = rows.filter(row => hasLabel(row, 'parents'));
  const holderRows = rows.filter(row =>
    parentsRows.every(({ centerY, height }) => Math.abs(row.centerY - centerY) > 2 * height),
  );
  return findValue(holderRows, kind, parseName);
}

/** Reads the values that one side prints outside its MRZ. Text is returned in upper case. */
export function readPrintedFields(rows: LabelledRow[]): DocumentFields {
  return {
    surname: readName(rows, 'surname'),
    givenNames: readName(rows, 'givenNames'),
    birthPlace:
      findValue(rows, 'birthPlaceAndDate', parsePlace) ?? findValue(rows, 'birthPlace', parsePlace),
    sex: findValue(rows, 'sex', parseSex),
    taxCode: findTaxCode(rows) ?? findValue(rows, 'taxCode', parseLabelledTaxCode),
    nationality: findValue(rows, 'nationality', parseNationality),
    documentNumber: findValue(rows, 'documentNumber', parseDocumentNumber),
    issuingCountry: rows.some(row => hasLabel(row, 'italianIssuer')) ? 'ITA' : null,
    ...readDates(rows),
  };
}

/** Many cards print their number without a label, in larger type than any other code. */
export function findUnlabelledNumber(rows: LabelledRow[]): string | null {
  const [tallestRow] = listRowsAmongLabels(rows)
    .filter(row => row.labels.at(-1)?.end !== row.text.length && parseDocumentNumber(row))
    .sort((first, second) => second.height - first.height);
  return tallestRow ? parseDocumentNumber(tallestRow) : null;
}
