import { boolean, object, type ObjectSchema, string, type StringSchema } from 'yup';
import { parseDateText } from '../date-text';
import type { IsoDate } from '../dates';
import type { DocumentType, Sex } from '../document';
import { normalizeCode } from '../text';
import { type MemberFormValues, parseFormValues } from './member-form';
import { buildNameSchema, FIELD_ERRORS, MAX_CODE_LENGTH } from './validation';

const EARLIEST_DATE: IsoDate = '1900-01-01';

/** A missing date passes: another rule reports it. */
function isChronological(earlierDate: IsoDate | null, laterDate: IsoDate | null): boolean {
  return earlierDate === null || laterDate === null || earlierDate <= laterDate;
}

function buildCodeSchema(): StringSchema<string> {
  return string().transform(normalizeCode).max(MAX_CODE_LENGTH, FIELD_ERRORS.codeTooLong).defined();
}

function buildDateSchema(latestDate: IsoDate | null): StringSchema<string> {
  return string()
    .defined()
    .test('date', FIELD_ERRORS.invalidDate, text => text === '' || parseDateText(text) !== null)
    .test('earliest', FIELD_ERRORS.yearTooEarly, text =>
      isChronological(EARLIEST_DATE, parseDateText(text)),
    )
    .test('latest', FIELD_ERRORS.futureDate, text =>
      isChronological(parseDateText(text), latestDate),
    );
}

export function buildMemberSchema(today: IsoDate): ObjectSchema<MemberFormValues> {
  return object({
    surname: buildNameSchema().required(FIELD_ERRORS.required),
    givenNames: buildNameSchema(),
    birthDate: buildDateSchema(today).required(FIELD_ERRORS.required),
    birthPlace: buildNameSchema(),
    sex: string<Sex>().required(FIELD_ERRORS.required),
    taxCode: buildCodeSchema(),
    nationality: string().required(FIELD_ERRORS.required),
    guardianName: buildNameSchema(),
    documentType: string<DocumentType>().required(FIELD_ERRORS.required),
    documentNumber: buildCodeSchema().required(FIELD_ERRORS.required),
    issuingCountry: string().required(FIELD_ERRORS.required),
    issueDate: buildDateSchema(today).test('order', FIELD_ERRORS.issueAfterExpiry, (_, context) => {
      const { issueDate, expiryDate } = parseFormValues(context.parent);
      return isChronological(issueDate, expiryDate);
    }),
    expiryDate: string()
      .defined()
      .when('hasNoExpiry', {
        is: false,
        then: () => buildDateSchema(null).required(FIELD_ERRORS.required),
      }),
    hasNoExpiry: boolean().defined(),
  });
}
