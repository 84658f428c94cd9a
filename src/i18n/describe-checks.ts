import type { TFunction } from 'i18next';
import { listCheckFields } from '../domain/checks';
import { formatDate } from '../domain/date-text';
import { countDaysBetween, type IsoDate, NO_EXPIRY_DATE } from '../domain/dates';
import { type Check, type CheckResult, type FieldName, isFlag } from '../domain/document';
import { decodeTaxCodeBirthDate, type TaxCodeProblem } from '../domain/tax-code';

/** Known while a form is open. Stored checks are described without it, as of their own day. */
export interface LiveCheckContext {
  today: IsoDate;
  taxCode: string | null;
}

interface CheckText {
  title: string;
  explanation?: string;
}

export interface CheckDescription extends CheckText {
  check: Check;
}

const RESULT_ORDER: CheckResult[] = ['fail', 'warn', 'pass'];

function formatFieldNames(t: TFunction, fieldNames: FieldName[]): string {
  return fieldNames.map(name => t(`fields.${name}`).toLowerCase()).join(', ');
}

function explainExpiry(t: TFunction, expiryDate: IsoDate, today: IsoDate | undefined): string {
  const date = formatDate(expiryDate);
  if (!today) {
    return t('checks.expiryDate', { date });
  }
  const count = countDaysBetween(today, expiryDate);
  if (count < 0) {
    return t('checks.expiredDetail', { date, count: -count });
  }
  return count === 0 ? t('checks.expiringToday') : t('checks.expiringDetail', { date, count });
}

function explainMismatch(t: TFunction, check: Check, context?: LiveCheckContext): string {
  const encodedDate = context?.taxCode && decodeTaxCodeBirthDate(context.taxCode, context.today);
  if (encodedDate && check.detail === 'birthDate') {
    return t('checks.taxCodeBirthDate', { date: formatDate(encodedDate) });
  }
  const fieldNames = listCheckFields(check).filter(name => name !== 'taxCode');
  return t('checks.taxCodeFields', { fieldNames: formatFieldNames(t, fieldNames) });
}

/** Returns null for a pass that the check after it implies. */
function describePass(t: TFunction, { code, detail }: Check): string | null {
  switch (code) {
    case 'expired':
    case 'taxcode_invalid':
      return null;
    case 'expiring':
      return detail === NO_EXPIRY_DATE
        ? t('checks.noExpiry')
        : t('checks.validUntil', { date: formatDate(detail) });
    case 'taxcode_mismatch':
      return t('checks.taxCodeMatches');
    case 'mrz_checksum':
      return t('checks.mrzValid');
    case 'underage':
      return detail === 'guardian_recorded' ? t('checks.guardianRecorded') : t('checks.adult');
    case 'unreadable_field':
      return t('checks.readable');
  }
}

function describeMrzFlag(t: TFunction, check: Check): CheckText {
  if (check.result === 'fail') {
    return { title: t('checks.mrzInvalid'), explanation: t('checks.mrzInvalidDetail') };
  }
  if (check.detail === 'not_found') {
    return { title: t('checks.mrzNotFound'), explanation: t('checks.mrzNotFoundDetail') };
  }
  const fieldNames = formatFieldNames(t, listCheckFields(check));
  return {
    title: t('checks.mrzDiffers'),
    explanation: t('checks.mrzDiffersDetail', { fieldNames }),
  };
}

function describeFlag(t: TFunction, check: Check, context?: LiveCheckContext): CheckText {
  const { code, detail } = check;
  switch (code) {
    case 'expired':
      return { title: t('checks.expired'), explanation: explainExpiry(t, detail, context?.today) };
    case 'expiring':
      return { title: t('checks.expiring'), explanation: explainExpiry(t, detail, context?.today) };
    case 'taxcode_invalid':
      return {
        title: detail === 'missing' ? t('checks.taxCodeMissing') : t('checks.taxCodeInvalid'),
        explanation: t(`checks.taxCodeProblems.${detail as TaxCodeProblem | 'missing'}`),
      };
    case 'taxcode_mismatch':
      return {
        title: t('checks.taxCodeMismatch'),
        explanation: explainMismatch(t, check, context),
      };
    case 'mrz_checksum':
      return describeMrzFlag(t, check);
    case 'underage':
      return { title: t('checks.minor'), explanation: t('checks.minorDetail') };
    case 'unreadable_field': {
      const fieldNames = formatFieldNames(t, listCheckFields(check));
      return {
        title: t('checks.unreadable'),
        explanation: t('checks.unreadableDetail', { fieldNames }),
      };
    }
  }
}

/** Lists failures first, then warnings, then passes. */
export function describeChecks(
  t: TFunction,
  checks: Check[],
  context?: LiveCheckContext,
): CheckDescription[] {
  const sortedChecks = RESULT_ORDER.flatMap(result =>
    checks.filter(check => check.result === result),
  );
  return sortedChecks.flatMap(check => {
    if (isFlag(check)) {
      return [{ check, ...describeFlag(t, check, context) }];
    }
    const title = describePass(t, check);
    return title ? [{ check, title }] : [];
  });
}

/** States the result in words, for a screen reader or for shared text. */
export function formatCheckSentence(t: TFunction, description: CheckDescription): string {
  const { check, title, explanation = '' } = description;
  return `${t(`checks.results.${check.result}`)}: ${title}. ${explanation}`.trim();
}
