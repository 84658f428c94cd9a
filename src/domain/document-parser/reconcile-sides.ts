import type { IsoDate } from '../dates';
import type { DocumentFields, DocumentReading, DocumentType, FieldName } from '../document';
import { findTaxCodeProblem, listTaxCodeMismatches } from '../tax-code';
import { countHolderFields, detectDocumentType } from './classify-side';
import { parseItalianNumber } from './document-number';
import {
  decodeBirthDate,
  decodeExpiryDate,
  decodeSex,
  decodeState,
  getDocumentType,
} from './mrz/decode-mrz';
import type { MrzSegments } from './mrz/mrz-segments';
import { repairMrz } from './mrz/repair-mrz';
import { verifyMrz } from './mrz/verify-mrz';
import type { SideReading } from './parse-side';
import { capitalizeName, capitalizePlace } from './reconciliation/capitalize';
import { resolveSources, type Resolution } from './reconciliation/resolution';
import { resolveNames } from './reconciliation/resolve-names';
import { resolveNumber, type PrintedNumber } from './reconciliation/resolve-number';

type Reconciliation = Omit<DocumentReading, 'documentType'>;

/** Takes each value from the first of `sides` that prints it. */
function mergePrintedFields(sides: SideReading[]): DocumentFields {
  const findValue = <Name extends FieldName>(name: Name): DocumentFields[Name] | null =>
    sides.find(side => side.printedFields[name] !== null)?.printedFields[name] ?? null;
  return {
    surname: findValue('surname'),
    givenNames: findValue('givenNames'),
    birthDate: findValue('birthDate'),
    birthPlace: findValue('birthPlace'),
    sex: findValue('sex'),
    taxCode: findValue('taxCode'),
    nationality: findValue('nationality'),
    documentNumber: findValue('documentNumber'),
    issuingCountry: findValue('issuingCountry'),
    issueDate: findValue('issueDate'),
    expiryDate: findValue('expiryDate'),
  };
}

function choosePrintedNumber(
  sides: SideReading[],
  documentType: DocumentType,
  issuingCountry: string | null,
): PrintedNumber {
  const labelledNumbers = sides.flatMap(side => side.printedFields.documentNumber ?? []);
  const numbers = [...labelledNumbers, ...sides.flatMap(side => side.unlabelledNumber ?? [])];
  const italianNumber =
    issuingCountry === 'ITA' &&
    numbers.map(number => parseItalianNumber(number, documentType)).find(Boolean);
  return italianNumber
    ? { value: italianNumber, isIdentified: true }
    : { value: numbers.at(0) ?? null, isIdentified: labelledNumbers.length > 0 };
}

function getValidTaxCode({ taxCode }: DocumentFields): string | null {
  return taxCode && findTaxCodeProblem(taxCode) === null ? taxCode : null;
}

function reconcileWithoutMrz(printed: DocumentFields, number: PrintedNumber): Reconciliation {
  const taxCode = getValidTaxCode(printed);
  const uncertainFields = taxCode ? listTaxCodeMismatches(taxCode, printed) : [];
  return {
    fields: { ...printed, documentNumber: number.value },
    mrzStatus: 'not_found',
    mrzInvalidFields: [],
    uncertainFields: number.isIdentified ? uncertainFields : [...uncertainFields, 'documentNumber'],
  };
}

function reconcileWithMrz(
  printed: DocumentFields,
  number: PrintedNumber,
  scannedMrz: MrzSegments,
  today: IsoDate,
): Reconciliation {
  const mrz = repairMrz(scannedMrz, { ...printed, documentNumber: number.value });
  const { isValid, invalidFields } = verifyMrz(mrz);
  const resolveDate = (
    field: 'birthDate' | 'expiryDate',
    mrzDate: IsoDate | null,
  ): Resolution<IsoDate> => {
    // The MRZ omits the century, so the print decides it.
    if (printed[field]?.slice(2) === mrzDate?.slice(2)) {
      return resolveSources(printed[field], null);
    }
    return invalidFields.includes(field)
      ? resolveSources(printed[field], mrzDate)
      : resolveSources(mrzDate, printed[field]);
  };
  const resolutions = Object.entries({
    ...resolveNames({ printed, mrz, taxCode: getValidTaxCode(printed) }),
    birthDate: resolveDate('birthDate', decodeBirthDate(mrz.birthDate, today)),
    sex: resolveSources(decodeSex(mrz.sex), printed.sex),
    nationality: resolveSources(decodeState(mrz.nationality), printed.nationality),
    documentNumber: resolveNumber(scannedMrz, mrz, number),
    issuingCountry: resolveSources(decodeState(mrz.issuingState), printed.issuingCountry),
    expiryDate: resolveDate('expiryDate', decodeExpiryDate(mrz.expiryDate, today)),
  });
  return {
    fields: {
      ...printed,
      ...Object.fromEntries(resolutions.map(([name, { value }]) => [name, value])),
    },
    mrzStatus: isValid ? 'valid' : 'invalid',
    mrzInvalidFields: invalidFields,
    uncertainFields: resolutions.flatMap(([name, { isUncertain }]) =>
      isUncertain ? [name as FieldName] : [],
    ),
  };
}

function isIssueDatePlausible(
  { birthDate, issueDate, expiryDate }: DocumentFields,
  today: IsoDate,
): boolean {
  return (
    issueDate !== null &&
    issueDate >= (birthDate ?? issueDate) &&
    issueDate <= today &&
    (!expiryDate || issueDate < expiryDate)
  );
}

function formatFields(fields: DocumentFields, today: IsoDate): DocumentFields {
  const { surname, givenNames, birthPlace } = fields;
  return {
    ...fields,
    surname: surname ? capitalizeName(surname) : null,
    givenNames: givenNames && capitalizeName(givenNames),
    birthPlace: birthPlace && capitalizePlace(birthPlace),
    issueDate: isIssueDatePlausible(fields, today) ? fields.issueDate : null,
  };
}

/**
 * Combines the MRZ, the print and the tax code of one or two `sides`, in any order.
 * `documentType` is the operator's choice, used only when no side shows the type.
 */
export function reconcileSides(
  sides: SideReading[],
  documentType: DocumentType,
  today: IsoDate,
): DocumentReading {
  const frontFirst = [...sides].sort(
    (first, second) => countHolderFields(second) - countHolderFields(first),
  );
  const printed = mergePrintedFields(frontFirst);
  const mrz = sides.find(side => side.mrz)?.mrz;
  const detectedType = mrz
    ? getDocumentType(mrz)
    : (frontFirst.map(detectDocumentType).find(Boolean) ?? documentType);
  const issuingCountry = (mrz && decodeState(mrz.issuingState)) ?? printed.issuingCountry;
  const number = choosePrintedNumber(frontFirst, detectedType, issuingCountry);
  const reconciliation = mrz
    ? reconcileWithMrz(printed, number, mrz, today)
    : reconcileWithoutMrz(printed, number);
  const fields = formatFields(reconciliation.fields, today);
  return {
    ...reconciliation,
    documentType: detectedType,
    fields,
    uncertainFields: reconciliation.uncertainFields.filter(name => fields[name] !== null),
  };
}
