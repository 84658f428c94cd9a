import type { TFunction } from 'i18next';
import { formatInstantDate } from '../domain/date-text';
import type { Language } from '../domain/languages';
import type { Member, MemberDocument } from '../types/api';
import { describeChecks, formatCheckSentence } from './describe-checks';
import {
  type Column,
  listDocumentColumns,
  listEnrolmentColumns,
  listPersonColumns,
} from './member-columns';

function formatLines<Source>(columns: Column<Source>[], source: Source): string[] {
  return columns
    .filter(column => column.getValue(source) !== '')
    .map(column => `${column.label}: ${column.getValue(source)}`);
}

export function describeVerification(
  t: TFunction,
  { editedAt, verifiedAt }: MemberDocument,
): string {
  const sentences = [
    t('member.verifiedOn', { date: formatInstantDate(verifiedAt) }),
    editedAt && t('member.editedOn', { date: formatInstantDate(editedAt) }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** The register's data about `member` as text, for a request under GDPR article 15. */
export function buildMemberReport(
  t: TFunction,
  language: Language,
  member: Member,
  businessName: string,
): string {
  const documentParagraphs = member.documents.map(document => [
    ...formatLines(listDocumentColumns(t, language), document),
    describeVerification(t, document),
    ...describeChecks(t, document.checks).map(description => formatCheckSentence(t, description)),
    ...(document.overriddenFlags ? [t('member.flagsOverridden')] : []),
  ]);
  const paragraphs = [
    [t('member.shareHeading', { businessName })],
    formatLines(listPersonColumns(t, language), member),
    ...documentParagraphs,
    [
      ...formatLines(listEnrolmentColumns(t), member),
      member.consent.hasSignature ? t('member.signed') : t('member.notSigned'),
    ],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}
