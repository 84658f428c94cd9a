import type { TFunction } from 'i18next';
import { getCountryName } from '../domain/countries';
import { formatDate, formatInstantDate } from '../domain/date-text';
import type { Language } from '../domain/languages';
import type { Member, MemberDocument } from '../types/api';
import { formatExpiryDate } from './describe-expiry';

/** A labelled value of the CSV export and of a member's shared data. */
export interface Column<Source> {
  label: string;
  getValue(source: Source): string;
  /** True for a date or a number, which a spreadsheet should convert. */
  isNumeric?: boolean;
}

export function listPersonColumns(t: TFunction, language: Language): Column<Member>[] {
  return [
    { label: t('fields.surname'), getValue: member => member.surname },
    { label: t('fields.givenNames'), getValue: member => member.givenNames },
    {
      label: t('fields.birthDate'),
      getValue: member => formatDate(member.birthDate),
      isNumeric: true,
    },
    { label: t('fields.birthPlace'), getValue: member => member.birthPlace },
    { label: t('fields.sex'), getValue: member => member.sex },
    { label: t('fields.taxCode'), getValue: member => member.taxCode ?? '' },
    {
      label: t('fields.nationality'),
      getValue: member => getCountryName(member.nationality, language),
    },
    { label: t('fields.guardianName'), getValue: member => member.guardianName },
  ];
}

export function listDocumentColumns(t: TFunction, language: Language): Column<MemberDocument>[] {
  return [
    { label: t('fields.documentType'), getValue: ({ type }) => t(`documentTypes.${type}`) },
    { label: t('fields.documentNumber'), getValue: ({ number }) => number },
    {
      label: t('fields.issuingCountry'),
      getValue: ({ issuingCountry }) => getCountryName(issuingCountry, language),
    },
    {
      label: t('fields.issueDate'),
      getValue: ({ issueDate }) => (issueDate ? formatDate(issueDate) : ''),
      isNumeric: true,
    },
    {
      label: t('fields.expiryDate'),
      getValue: ({ expiryDate }) => formatExpiryDate(t, expiryDate),
      isNumeric: true,
    },
  ];
}

export function listEnrolmentColumns(t: TFunction): Column<Member>[] {
  return [
    {
      label: t('member.enrolledOn'),
      getValue: member => formatInstantDate(member.createdAt),
      isNumeric: true,
    },
    {
      label: t('export.acknowledgedOn'),
      getValue: ({ consent }) => formatInstantDate(consent.acknowledgedAt),
      isNumeric: true,
    },
    {
      label: t('export.noticeVersion'),
      getValue: ({ consent }) => String(consent.noticeVersion),
      isNumeric: true,
    },
  ];
}
